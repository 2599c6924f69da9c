import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { after, before, describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { HeadlessDevice } from '../../dev/harness/HeadlessDevice';
import { RealServer } from '../../dev/harness/RealServer';
import {
  FIXTURES_DIRECTORY,
  getFixturePaths,
  type ReleaseManifest,
} from '../../dev/harness/upgradeFixtures';
import { filterValues } from '../../src/domain/paths';
import { countOutboxItems } from '../../src/services/database/outbox';

type StoredRow = { id: string; collection: string; document: string };

const SELECT_RECORDS = 'SELECT id, collection, document FROM records';

/** Every value of `expectedRows` must be on `device`, which may have gained fields and records. */
async function assertHoldsRecords(device: HeadlessDevice, expectedRows: StoredRow[]) {
  const rows = await device.database.query<StoredRow>(SELECT_RECORDS);
  const documents = new Map(rows.map(row => [row.collection + row.id, JSON.parse(row.document)]));
  assert.ok(expectedRows.length > 300);
  for (const row of expectedRows) {
    const expected = filterValues(JSON.parse(row.document), (_, value) => value !== null);
    assert.partialDeepStrictEqual(documents.get(row.collection + row.id), expected);
  }
}

for (const release of readdirSync(FIXTURES_DIRECTORY)) {
  describe(`databases of release ${release}`, () => {
    const paths = getFixturePaths(release);
    const manifest: ReleaseManifest = JSON.parse(readFileSync(paths.manifest, 'utf8'));
    let server: RealServer;
    let device: HeadlessDevice;
    let storedRows: StoredRow[];
    let syncedRows: StoredRow[];

    before(async () => {
      server = await RealServer.createFromDump(paths.server);
      const devicePath = join(server.directory, `${manifest.deviceKey}.db`);
      writeFileSync(devicePath, gunzipSync(readFileSync(paths.device)));
      const fixture = new DatabaseSync(devicePath);
      storedRows = fixture.prepare(SELECT_RECORDS).all() as StoredRow[];
      syncedRows = fixture
        .prepare(`${SELECT_RECORDS} WHERE sync_state = 'synced'`)
        .all() as StoredRow[];
      fixture.close();
      device = await HeadlessDevice.create(server, manifest.practice, 'owner', manifest.deviceKey);
    });
    after(() => server.dispose());

    test('the server opens whole', async () => {
      const newDevice = await HeadlessDevice.create(server, manifest.practice);

      await newDevice.sync();

      await assertHoldsRecords(newDevice, syncedRows);
    });

    test('the device opens whole', () => assertHoldsRecords(device, storedRows));

    test('the device pushes what it queued before the upgrade', async () => {
      const { pendingCount } = await countOutboxItems(device.database);

      await device.sync();

      assert.equal(pendingCount, manifest.pendingItemCount);
      assert.deepEqual(await countOutboxItems(device.database), {
        pendingCount: 0,
        failedCount: 0,
      });
    });
  });
}
