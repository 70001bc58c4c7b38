import { createObjectSchema, createRangeSchema, DomainError, parseInput } from '@bargemark/domain';
import { handleError } from '@bargemark/server/src/http/errorHandlers';
import { json, Router, type NextFunction, type Request, type Response } from 'express';
import { string, type InferType } from 'yup';

const MAX_DELAY_MS = 600_000;

export const FAULT_SWITCH_PATH = '/dev/faults';
export const FAULT_MODES = ['none', 'delay', 'offline', 'refuse', 'drop_response'] as const;

const faultSchema = createObjectSchema({
  mode: string().required().oneOf(FAULT_MODES),
  delayMs: createRangeSchema(0, MAX_DELAY_MS).default(3_000),
  /** The share of the eligible requests that fail. */
  probability: createRangeSchema(0, 1).default(1),
});

type Fault = InferType<typeof faultSchema>;

function isUpload(request: Request): boolean {
  return (
    request.method !== 'GET' && request.method !== 'HEAD' && !request.path.startsWith('/auth/')
  );
}

function injectFault(fault: Fault, request: Request, response: Response, next: NextFunction): void {
  switch (fault.mode) {
    case 'none':
      return next();
    case 'delay':
      setTimeout(next, fault.delayMs);
      return;
    case 'offline':
      response.destroy();
      return;
    case 'refuse':
      if (isUpload(request)) throw new DomainError('forbidden', 'refused by fault injection');
      return next();
    case 'drop_response':
      // A route ends its response only after its transaction has committed.
      if (isUpload(request)) response.end = () => response.destroy();
      // Compression would write the body before that call.
      delete request.headers['accept-encoding'];
      return next();
  }
}

/** Returns the middleware to mount in front of a server's routes, together with its switch. */
export function createFaultInjection(): Router {
  let fault = parseInput(faultSchema, { mode: 'none' });
  const router = Router();

  router.put(FAULT_SWITCH_PATH, json({ type: '*/*' }), (request, response) => {
    fault = parseInput(faultSchema, request.body);
    response.json(fault);
  });

  router.use((request, response, next) => {
    if (Math.random() < fault.probability) injectFault(fault, request, response, next);
    else next();
  });

  return router.use(handleError);
}
