import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { createTemporaryDatabase } from '../../../dev/database/databases';

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;

  // Jest's module loader cannot load node-pg-migrate, which uses `import.meta`.
  const scriptPath = path.join(__dirname, 'migrateTemplate.ts');
  execFileSync(process.execPath, ['--import', 'tsx', scriptPath], { stdio: 'inherit' });
}
