import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '../ports';

const NONCE_AND_TAG_BYTES = 12 + 16;

export const expoCryptography: Cryptography = {
  randomId: randomUUID,
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
  async cipherFor(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'hex');
    return {
      seal: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
      async open(sealed) {
        // Bytes, never base64: Android's `fromCombined` takes nothing else.
        const plain = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key);
        // Android 7 and 8 leave zeros where the tag was.
        return plain.subarray(0, sealed.length - NONCE_AND_TAG_BYTES);
      },
    };
  },
};
