import Bugsnag from '@bugsnag/react-native';
import { open } from '@op-engineering/op-sqlite';
import * as Keychain from 'react-native-keychain';
import { FakeApi } from '../../../../dev/fakes/FakeApi';
import { createApiClient } from '../../api/client';
import { createCrashReporter, removeHealthData } from './crashReporter';
import { requireHttps } from './requireHttps';
import { nativeSecureStorage } from './secureStorage';
import { nativeSql } from './sql';

jest.mock('@bugsnag/react-native', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(), isSQLCipher: () => true }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  setGenericPassword: jest.fn(),
}));

test('opens the database with the raw encryption key', async () => {
  await nativeSql.open('practice.db', 'ab12');

  expect(open).toHaveBeenCalledWith({
    name: 'practice.db',
    location: 'records',
    encryptionKey: "x'ab12'",
  });
});

test('throws when the keychain does not store a value', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);

  await expect(nativeSecureStorage.setItem('token', 'value')).rejects.toThrow('key=token');
});

test('does not start Bugsnag without a key', () => {
  createCrashReporter('').report(new Error());

  expect([Bugsnag.start, Bugsnag.notify].map(call => jest.mocked(call).mock.calls)).toEqual([
    [],
    [],
  ]);
});

test('removes messages, breadcrumbs and context from a crash report', () => {
  const event = {
    errors: [{ errorClass: 'TypeError', errorMessage: 'Lena Brandt' }],
    breadcrumbs: [{ message: 'Lena Brandt' }],
    context: 'Lena Brandt',
  };

  removeHealthData(event as never);

  expect(event).toEqual({
    errors: [{ errorClass: 'TypeError', errorMessage: '' }],
    breadcrumbs: [],
  });
});

test('refuses a cleartext server address', async () => {
  const client = createApiClient(requireHttps(new FakeApi()), 'http://pinard.example.com');

  await expect(client.get('/sync/pull')).rejects.toMatchObject({ code: 'insecure_address' });
});
