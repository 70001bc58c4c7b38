import compression from 'compression';
import type { Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';
import { constants as zlibConstants } from 'node:zlib';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger';

// Higher levels cost more time on a first sync than their smaller pages save.
const COMPRESSION_LEVEL = 1;
// A smaller body, such as one survey, fits in TCP's initial window and would arrive no sooner.
const MIN_COMPRESSED_BYTE_COUNT = 8_192;

function addRequestContext(request: Request, response: Response, entry: object): object {
  const route = request.route as { path: string } | undefined;
  const { member }: Partial<Express.Locals> = response.locals;
  return { ...entry, route: route?.path, memberId: member?.id };
}

/** Logs the route's pattern and never the URL, which can hold coordinates or a token. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method }: Request) => ({ method }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
    customSuccessObject: addRequestContext,
    customErrorObject: (request, response, _error, entry: object) =>
      addRequestContext(request, response, entry),
  });
}

export function setSecurityHeaders(): RequestHandler[] {
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'", frameAncestors: "'none'" },
      },
    }),
    (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    },
  ];
}

export function compressResponses(): RequestHandler {
  return compression({
    level: COMPRESSION_LEVEL,
    threshold: MIN_COMPRESSED_BYTE_COUNT,
    brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: COMPRESSION_LEVEL } },
  });
}
