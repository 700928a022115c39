import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '../ports';

export const expoCryptography: Cryptography = {
  randomId: randomUUID,
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
  async cipherFor(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'hex');
    return {
      seal: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
      // Bytes, never base64: Android's `fromCombined` takes nothing else.
      open: async (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
    };
  },
};
