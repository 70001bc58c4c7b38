import jwt from 'jsonwebtoken';
import { createSecretKey } from 'node:crypto';

const ALGORITHM = 'HS256';
const LIFETIME_SECONDS = 15 * 60;

export interface AccessTokens {
  issue(sessionId: string): string;
  /** Returns the session id in `token`, or null if the token is invalid or expired. */
  verify(token: string): string | null;
}

export function createAccessTokens(
  secret: string,
  lifetimeSeconds = LIFETIME_SECONDS,
): AccessTokens {
  // Given a string, jsonwebtoken first tries to parse it as an asymmetric key on every call.
  const key = createSecretKey(secret, 'utf8');
  return {
    issue: (sessionId) =>
      jwt.sign({}, key, { algorithm: ALGORITHM, subject: sessionId, expiresIn: lifetimeSeconds }),
    verify(token) {
      try {
        const claims = jwt.verify(token, key, { algorithms: [ALGORITHM] });
        return typeof claims === 'string' ? null : (claims.sub ?? null);
      } catch {
        return null;
      }
    },
  };
}
