import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      credentialsByService.set(service, {username, password}),
    ),
    getGenericPassword: jest.fn(
      async ({service}) => credentialsByService.get(service) ?? false,
    ),
    resetGenericPassword: async ({service}) =>
      credentialsByService.delete(service),
  };
});

test('reads the saved token', async () => {
  await tokenStorage.saveToken('token-1');

  expect(await tokenStorage.readToken()).toBe('token-1');
});

test('reads null after the token is cleared', async () => {
  await tokenStorage.saveToken('token-1');
  await tokenStorage.clearToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('reads null when decryption fails', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await tokenStorage.readToken()).toBeNull();
});

test('saves the token for this device only, without a biometric prompt', async () => {
  await tokenStorage.saveToken('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
