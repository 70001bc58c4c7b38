import { sendBackSurvey } from '@bargemark/mobile/services/surveys/sendBackSurvey';

import { createFirm, createServerSurvey } from '../support/firm';
import { closePhones, startPhone } from '../sync/support/phone';

const RETURN_ACTION = { kind: 'survey.return', payload: { comment: 'Check aft.' } } as const;

afterEach(closePhones);

async function returnOutdatedSurvey() {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'submitted');
  const phone = await startPhone(firm.broker);
  await sendBackSurvey(phone.context, { ...survey, version: survey.version - 1 }, RETURN_ACTION);
  return { phone, survey };
}

test('keeps the comment on an outdated survey in a conflict copy, without applying it', async () => {
  const { phone, survey } = await returnOutdatedSurvey();

  expect(await phone.listConflictCopies()).toMatchObject([{ comment: 'Check aft.' }]);
  expect(await phone.findSurvey(survey.id)).toMatchObject({ status: 'submitted' });
});

test('deletes the unsent comment when the current survey is sent back', async () => {
  const { phone, survey } = await returnOutdatedSurvey();

  await sendBackSurvey(phone.context, survey, RETURN_ACTION);

  expect(await phone.listConflictCopies()).toEqual([]);
});
