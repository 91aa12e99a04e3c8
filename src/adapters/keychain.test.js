import * as Keychain from 'react-native-keychain';

import keychain from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('the token is readable after the first unlock, on this device only', async () => {
  await keychain.writeToken('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'token',
    'secret',
    expect.objectContaining({ accessible: 'after-first-unlock' }),
  );
});

test('a stored entry gives its token', async () => {
  Keychain.getGenericPassword.mockResolvedValue({ username: 'token', password: 'secret' });

  expect(await keychain.readToken()).toBe('secret');
});

test('a missing entry gives null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keychain.readToken()).toBeNull();
});

test('an entry that cannot be decrypted gives null', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  Keychain.getGenericPassword.mockRejectedValue(new Error('Key permanently invalidated'));

  expect(await keychain.readToken()).toBeNull();
});
