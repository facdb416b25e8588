import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychainStorage } from '../secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a value is stored under its own service, for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: 'installId' });

  await keychainStorage.setItem('installId', 'abc');

  expect(setGenericPassword).toHaveBeenCalledWith('installId', 'abc', {
    service: 'installId',
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('a refused write rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychainStorage.setItem('installId', 'abc')).rejects.toThrow(
    'installId',
  );
});

test('a stored value is returned', async () => {
  getGenericPassword.mockResolvedValue({ password: 'abc' });

  expect(await keychainStorage.getItem('installId')).toBe('abc');
});

test('an absent key gives null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychainStorage.getItem('installId')).toBeNull();
});

test('a failed read is not reported as an absent key', async () => {
  getGenericPassword.mockRejectedValue(new Error('keychain locked'));

  await expect(keychainStorage.getItem('installId')).rejects.toThrow('locked');
});
