// What OAuth's PKCE needs of expo-crypto.
import { createHash, randomFillSync } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64' };
export const getRandomValues = randomFillSync;
export const digestStringAsync = async (algorithm, text, { encoding }) =>
  createHash(algorithm).update(text).digest(encoding);
