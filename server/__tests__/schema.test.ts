import { createFirm, createSurvey } from './support/firm';
import { setUpServer } from './support/testServer';

const server = setUpServer();

// A composite key starts with the referenced id, so an index on its first column is selective.
test('has an index for every foreign key', async () => {
  const { rows } = await server.query(`
    SELECT conname, EXISTS (
      SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1]
    ) AS "isIndexed"
    FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`);

  expect(rows).not.toEqual([]);
  expect(rows.filter((row) => !row.isIndexed)).toEqual([]);
});

test("refuses a survey row that links to another organization's barge", async () => {
  const survey = await createSurvey(await createFirm(server));
  const { bargeId } = await createFirm(server);

  const update = server.query('UPDATE surveys SET barge_id = $1 WHERE id = $2', [
    bargeId,
    survey.id,
  ]);

  await expect(update).rejects.toThrow('violates foreign key constraint');
});

test.each(['cargo_tonnes = -1', 'document = NULL', 'survey_number = NULL', 'client_id = NULL'])(
  'refuses %s in a submitted survey',
  async (assignment) => {
    const survey = await createSurvey(await createFirm(server), 'submitted');

    const update = server.query(`UPDATE surveys SET ${assignment} WHERE id = $1`, [survey.id]);

    await expect(update).rejects.toThrow('violates check constraint');
  },
);
