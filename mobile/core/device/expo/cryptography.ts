import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { encodeHex } from '../encodeHex';
import type { Cryptography } from '../system';

export const cryptography: Cryptography = {
  createId: randomUUID,
  calculateSha256: async (bytes) =>
    encodeHex(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
};
