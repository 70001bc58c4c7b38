import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/bargemark_dev';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Returns the variable `name` from the environment, or else from the root .env file. */
export function readVariable(name: string): string | undefined {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  const fileText = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
  const variables: Record<string, string | undefined> = { ...parseEnv(fileText), ...process.env };
  return variables[name] || undefined;
}

export function getDatabaseUrl(): string {
  return readVariable('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
}
