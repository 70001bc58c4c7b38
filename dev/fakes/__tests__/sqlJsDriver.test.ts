import { createSqlJsDriver } from '../sqlJsDriver';

async function selectAfterRestart(script) {
  const driver = createSqlJsDriver();
  const connection = await driver.openConnection('member.db');
  await connection.executeScript(`CREATE TABLE drafts (value); ${script}`);
  await connection.close();
  const reopenedConnection = await driver.openConnection('member.db');
  return reopenedConnection.selectRows('SELECT value FROM drafts');
}

test('keeps committed rows across a restart', async () => {
  const rows = await selectAfterRestart('INSERT INTO drafts VALUES (1.52)');

  expect(rows).toEqual([{ value: 1.52 }]);
});

test('rolls back an open transaction at a restart', async () => {
  const rows = await selectAfterRestart('BEGIN; INSERT INTO drafts VALUES (1.52)');

  expect(rows).toEqual([]);
});
