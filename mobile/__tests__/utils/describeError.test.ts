import { calculateCargo, findSubmissionError, type SurveyFields } from '@bargemark/domain';
import {
  buildDrafts,
  buildReferences,
  buildSurveyFields,
  buildTank,
} from '@bargemark/domain/__tests__/builders';

import { NetworkError } from '../../core/http/errors';
import { describeError } from '../../utils/describeError';

test.each<[string, Partial<SurveyFields>]>([
  ['Still needed: the aft port draft.', { aftP: null }],
  ['Still needed: 2 drafts.', { aftP: null, aftS: null }],
  ['Draft above barge depth. Midship port is more than 4.00 m.', { midP: 4.5 }],
  [
    'Draft outside table range. The mean is 2.500 m; the table covers 1.00 to 2.00 m.',
    buildDrafts(2.5),
  ],
  [
    'The cargo is negative. Check the drafts, the tanks and the light survey.',
    { tanks: [buildTank({ tonnes: 1200 })] },
  ],
])('names the cause of a blocked calculation: %s', (expectedText, fields) => {
  const { error } = calculateCargo(buildSurveyFields(fields), buildReferences());

  expect(describeError(error)).toBe(expectedText);
});

test('lists everything that a submission still needs', () => {
  const references = buildReferences({ client: null, barge: null });
  const result = calculateCargo(buildSurveyFields({ fwdS: null }), references);

  const text = describeError(findSubmissionError(result, references));

  expect(text).toBe('Still needed: a client, a barge and the forward starboard draft.');
});

test('asks for a connection after a network failure', () => {
  expect(describeError(new NetworkError('no response'))).toMatch(/Check your connection/);
});

test('hides the message of an unexpected error', () => {
  expect(describeError(new Error('SQLITE_IOERR'))).toBe('Something went wrong. Try again.');
});
