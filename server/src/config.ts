import express from 'express';
import { number, object, string, ValidationError, type StringSchema } from 'yup';

const MIN_JWT_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

export const DEFAULT_PORT = 3000;

export interface Config {
  databaseUrl: string;
  jwtSecret: string;
  smtpUrl: string;
  mailFrom: string;
  /** Has no trailing slash. */
  publicUrl: string;
  port: number;
  trustProxy: boolean | number | string;
}

const requiredSchema = string().required('${path} is not set');

function createUrlSchema(protocols: string[]): StringSchema<string> {
  return requiredSchema.test(
    'url',
    `\${path} must be a URL with the protocol ${protocols.join(' or ')}`,
    (text) => !text || protocols.some((name) => URL.parse(text)?.protocol === `${name}:`),
  );
}

/** Express reads a string as a list of addresses, so booleans and hop counts are converted. */
function parseTrustProxy(text: string): Config['trustProxy'] {
  if (text === 'true' || text === 'false') return text === 'true';
  return /^\d+$/.test(text) ? Number(text) : text;
}

function isTrustProxySetting(text: string): boolean {
  try {
    express().set('trust proxy', parseTrustProxy(text));
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = object({
  DATABASE_URL: requiredSchema,
  JWT_SECRET: requiredSchema.min(MIN_JWT_SECRET_LENGTH),
  SMTP_URL: createUrlSchema(['smtp', 'smtps']),
  MAIL_FROM: requiredSchema,
  PUBLIC_URL: createUrlSchema(['https', 'http']),
  PORT: number()
    .typeError('${path} must be a number')
    .integer()
    .min(0)
    .max(MAX_PORT)
    .default(DEFAULT_PORT),
  TRUST_PROXY: string()
    .default('false')
    .test(
      'trustProxy',
      '${path} must be true, false, a hop count or a list of addresses',
      isTrustProxySetting,
    ),
});

/** Throws an error that names every missing or invalid variable of `environment`. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, text]) => text));
  try {
    const variables = environmentSchema.validateSync(setVariables, { abortEarly: false });
    return {
      databaseUrl: variables.DATABASE_URL,
      jwtSecret: variables.JWT_SECRET,
      smtpUrl: variables.SMTP_URL,
      mailFrom: variables.MAIL_FROM,
      publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
      port: variables.PORT,
      trustProxy: parseTrustProxy(variables.TRUST_PROXY),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(`Invalid configuration: ${error.errors.join('; ')}`);
  }
}
