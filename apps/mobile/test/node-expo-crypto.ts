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

export async function aesEncryptAsync(plain, key) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  return AESSealedData.fromCombined(
    join(nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()),
  );
}

export async function aesDecryptAsync(sealed, key) {
  const bytes = await sealed.combined();
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return join(decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final());
}
