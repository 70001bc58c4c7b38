import { migrateDatabase } from '../../src/database/migrate';
import { createLogger } from '../../src/logger';

void migrateDatabase(process.env.TEMPLATE_DATABASE_URL, createLogger('error'));
