import { STORAGE_KEYS, type SecretStore } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export function createPhoneSecretStore(): SecretStore {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      // This accessibility class keeps the item out of backups.
      if (
        !(await setGenericPassword(key, value, {
          service: key,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }))
      ) {
        throw new Error(`the keychain refused to store key (${key})`);
      }
    },
    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
    async clearItems() {
      await Promise.all(
        Object.values(STORAGE_KEYS).map(service => resetGenericPassword({ service })),
      );
    },
  };
}
