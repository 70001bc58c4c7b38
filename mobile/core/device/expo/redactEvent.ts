import type { ErrorEvent, Exception } from '@sentry/react-native';

import { getErrorCode } from './getErrorCode';

function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: 'Message redacted',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // Sentry parses a line of a multi-line message as a frame if the line contains a slash.
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.lineno !== undefined) },
  };
}

/**
 * Copies only the members of `event` that cannot hold survey content. Any message can: domain,
 * validation, SQL and HTTP errors all quote values.
 */
export function redactEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, device, os },
    tags: { errorCode: getErrorCode(error) ?? 'none' },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}
