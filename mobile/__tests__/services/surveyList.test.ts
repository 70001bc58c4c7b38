import { createSqlJsDriver } from '@bargemark/dev/fakes/sqlJsDriver';
import type { Survey } from '@bargemark/domain';
import { buildSurvey, createId } from '@bargemark/domain/__tests__/builders';

import { openMemberDatabase } from '../../core/database/database';
import { upsertRecords } from '../../core/database/records';
import { listSurveys, type SurveyFilter } from '../../services/surveys/surveyList';

const NO_FILTER = { searchText: '', statuses: null, clientId: null, dateRange: null };

/** Stores one survey for each of `overrides`, and returns the indexes of those listed. */
async function listIndexes(
  overrides: Partial<Survey>[],
  filter: Partial<SurveyFilter>,
  limit = 30,
) {
  const surveys = overrides.map((fields) => ({ ...buildSurvey(), id: createId(), ...fields }));
  const database = await openMemberDatabase(createSqlJsDriver(), 'member');
  await database.write((transaction) => upsertRecords(transaction, 'survey', surveys));

  const listedSurveys = await database.read((reader) =>
    listSurveys(reader, { ...NO_FILTER, ...filter }, limit),
  );
  return listedSurveys.map(({ id }) => surveys.findIndex((survey) => survey.id === id));
}

const FOUR_DAYS = ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'].map((surveyDate) => ({
  surveyDate,
}));

test('lists the newest surveys first, up to the limit', async () => {
  expect(await listIndexes(FOUR_DAYS, {}, 3)).toEqual([3, 2, 1]);
});

test('includes both ends of a date range', async () => {
  const dateRange = { from: '2027-01-06', to: '2027-01-07' };

  expect(await listIndexes(FOUR_DAYS, { dateRange })).toEqual([2, 1]);
});

test('applies the status and client filters together', async () => {
  const surveys: Partial<Survey>[] = [
    { status: 'returned', clientId: 'a' },
    { status: 'returned', clientId: 'b' },
    { status: 'draft', clientId: 'b' },
  ];

  expect(await listIndexes(surveys, { statuses: ['returned'], clientId: 'b' })).toEqual([1]);
});

test.each([
  ['a barge name without its space', 'rb204', [0]],
  ['words from two fields', 'grain 204', [0]],
  ['a survey number', '0042', [1]],
  ['a name outside ASCII in another case', 'ÖLMÜHLE', [1]],
  ['a bracket as text', '[old]', [1]],
  ['a wildcard as text', '*', []],
])('searches for %s', async (_title, searchText, expectedIndexes) => {
  const surveys = [
    { bargeName: 'RB 204', clientName: 'Delta Grain', surveyNumber: null },
    { bargeName: 'Lena [old]', clientName: 'Ölmühle Neuss', surveyNumber: '2027-0042' },
  ];

  expect(await listIndexes(surveys, { searchText })).toEqual(expectedIndexes);
});
