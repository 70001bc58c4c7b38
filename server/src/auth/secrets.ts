import { hash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTE_COUNT = 24;

// 32 characters without 0, 1, I and O, which readers confuse. Ten of them hold 50 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;

/** Returns an unguessable, URL-safe token. */
export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Returns a code that a person can type from an e-mail. */
export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Ignores the case, spaces and hyphens that a person may have typed. */
export function hashCode(code: string): string {
  return hashToken(code.toUpperCase().replace(/[\s-]/g, ''));
}
