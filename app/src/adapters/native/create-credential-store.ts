import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialStore } from '../credential-store';

export function createCredentialStore(): CredentialStore {
  return {
    async getSecret(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setSecret(key, secret) {
      // The car starts the app while the phone is locked, so reading must need no unlock.
      const result = await setGenericPassword(key, secret, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the secret for key ${key}`);
      }
    },
    async deleteSecret(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
