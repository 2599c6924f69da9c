import { createHash, randomBytes } from 'node:crypto';
import type { AppServices } from '../../src/services/platform/AppServices';
import type { SecureStorage } from '../../src/services/platform/types';
import type { FakeApi } from './FakeApi';
import { createNodeSqlDriver } from './nodeSql';
import { createInMemoryFileServices } from './fileServices';
import { createInMemoryPdfViewServices } from './pdfViewServices';
import { createInMemoryNotificationServices } from './notificationServices';
import { createInMemoryKeepAwakeServices } from './keepAwakeServices';

function createInMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

/** One simulated device, for Jest. */
export function createInMemoryServices(api: FakeApi): AppServices {
  return {
    ...createInMemoryFileServices(),
    ...createInMemoryPdfViewServices(),
    ...createInMemoryNotificationServices(),
    ...createInMemoryKeepAwakeServices(),
    sql: createNodeSqlDriver(),
    secureStorage: createInMemoryStorage(),
    preferenceStorage: createInMemoryStorage(),
    hashing: {
      hashPin: async (pin, salt) =>
        createHash('sha256')
          .update(salt + pin)
          .digest('hex'),
      createRandomHex: byteCount => randomBytes(byteCount).toString('hex'),
    },
    connectivity: api.connectivity,
    deviceIdentity: { getLabel: async () => 'Test tablet' },
    crashReporter: { report: error => console.error(error) },
    clock: { now: () => Date.now() },
    transport: api,
    DatePicker: () => null,
    defaultServerUrl: 'https://pinard.example.com',
  };
}
