import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { buildCreate } from '../../domain/mutations';
import { i18n } from '../../locales/i18n';
import { describeError } from '../formatting/errors';
import { countOutboxItems } from './outbox';
import { countRecords } from './recordQueries';

const LARGE_VISIT = { kind: 'prenatal', fields: { notes: 'x'.repeat(90_000) } } as const;

/** SQLite reports its page limit as it does a full disk. A limit of 1 means the current size. */
async function createFullDevice() {
  const device = await createTestDevice();
  await device.database.query('PRAGMA max_page_count = 1');
  return { ...device, freeSpace: () => device.database.query('PRAGMA max_page_count = 100000') };
}

test('a save on a full disk names the cause and queues nothing', async () => {
  const { database, write } = await createFullDevice();

  const error = await write(buildCreate('visits', LARGE_VISIT)).catch(failure => failure);

  expect(describeError(i18n.t, error)).toMatch(/Free up some space/);
  expect(await countOutboxItems(database)).toEqual({ pendingCount: 0, failedCount: 0 });
});

test('a pull that fails on a full disk completes once there is space', async () => {
  const { database, server, sync, freeSpace } = await createFullDevice();
  server.store.save('visits', LARGE_VISIT);
  await expect(sync()).rejects.toThrow('disk is full');

  await freeSpace();
  await sync();

  expect(await countRecords(database, 'visits')).toBe(1);
});
