import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'com.lotwise.refreshToken';

export const tokenStorage = {
  async readToken() {
    try {
      const credentials = await getGenericPassword({service});
      return credentials ? credentials.password : null;
    } catch {
      // An invalidated keystore key cannot be recovered; the user signs in again.
      return null;
    }
  },

  async saveToken(token) {
    await setGenericPassword('refreshToken', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword({service});
  },
};
