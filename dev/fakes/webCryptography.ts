import { encodeHex } from '@bargemark/mobile/core/device/encodeHex';
import type { Cryptography } from '@bargemark/mobile/core/device/system';

/** Uses the Web Crypto API, which Node and browsers both provide. */
export const webCryptography: Cryptography = {
  createId: () => crypto.randomUUID(),
  calculateSha256: async (bytes) =>
    encodeHex(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))),
};
