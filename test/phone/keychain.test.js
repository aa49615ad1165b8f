import AsyncStorage from '@react-native-async-storage/async-storage';
import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from '~native/keychain';

const TOKENS = {accessToken: 'secret-access', refreshToken: 'secret-refresh'};

beforeEach(() => keychain.writeTokens(TOKENS));

test('reads back the written tokens', async () => {
  expect(await keychain.readTokens()).toEqual(TOKENS);
});

test('reads null after clearTokens', async () => {
  await keychain.clearTokens();
  expect(await keychain.readTokens()).toBeNull();
});

test('keeps tokens out of unencrypted storage', async () => {
  const rows = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(rows)).not.toContain('secret');
});

test('binds tokens to this device', () => {
  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});

test('ignores tokens left by a previous installation', async () => {
  await AsyncStorage.clear();
  expect(await keychain.readTokens()).toBeNull();
});

test('reads an undecryptable entry as null', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));
  expect(await keychain.readTokens()).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(keychain.writeTokens(TOKENS)).rejects.toThrow(
    'setGenericPassword failed',
  );
});
