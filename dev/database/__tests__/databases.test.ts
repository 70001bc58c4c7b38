import { Client } from 'pg';

import { createDatabaseIfMissing, createTemporaryDatabase, dropDatabase } from '../databases';
import { getDatabaseUrl } from '../environment';

test('creates a missing database once and keeps its content', async () => {
  const databaseUrl = await createTemporaryDatabase();
  await dropDatabase(databaseUrl);
  const connection = new Client(databaseUrl);

  await createDatabaseIfMissing(databaseUrl);
  await connection.connect();
  await connection.query('CREATE TABLE marker AS SELECT 1 AS value');
  await createDatabaseIfMissing(databaseUrl);

  const { rows } = await connection.query('TABLE marker');
  await connection.end();
  await dropDatabase(databaseUrl);
  expect(rows).toEqual([{ value: 1 }]);
});

test('says what to set when PostgreSQL refuses the login', async () => {
  const url = new URL(getDatabaseUrl());
  url.username = 'bargemark_unknown_user';

  const creation = createDatabaseIfMissing(url.href);

  await expect(creation).rejects.toThrow(/bargemark_unknown_user.*set DATABASE_URL in \.env/);
});
