import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../types';

function getServiceName(key: string): string {
  return `org.pinard.app.${key}`;
}

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await Keychain.setGenericPassword('pinard', value, {
      service: getServiceName(key),
      // Readable while the screen is locked, for background sync; excluded from backups.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key=${key}`);
    }
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};
