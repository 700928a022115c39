// expo-crypto's AES on Node's, since its own Jest mock encrypts nothing.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const join = (...parts) => Uint8Array.from(Buffer.concat(parts));
const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (!(bytes instanceof Uint8Array)) throw new TypeError('Android takes only bytes');
    return { combined: async () => bytes };
  },
};

export const aesEncryptAsync = async (plain, key) =>
  AESSealedData.fromCombined(seal(plain, key.bytes));

/** As on Android 8, which sizes its output for the tag too. */
export const aesDecryptAsync = async (sealed, key) =>
  join(open(await sealed.combined(), key.bytes), Buffer.alloc(TAG_BYTES));

export function seal(plain: Uint8Array, key: Uint8Array) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return join(nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag());
}

export function open(sealed: Uint8Array, key: Uint8Array) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return join(decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final());
}
