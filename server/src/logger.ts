import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const DATA_EXCEPTION_CLASS = '22';

/**
 * Returns the properties of `error` that are safe to log. PostgreSQL quotes row values in `detail`,
 * in `where` and in the message of a data exception.
 */
export function serializeError(error: NodeJS.ErrnoException): object {
  const { name, code, message, stack } = error;
  const quotesValue = error instanceof DatabaseError && code?.startsWith(DATA_EXCEPTION_CLASS);
  return quotesValue
    ? { name, code, stack: stack?.replace(message, '') }
    : { name, code, message, stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
