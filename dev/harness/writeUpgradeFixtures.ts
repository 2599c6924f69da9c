// Usage: npm run generate:release-fixtures. Stores today's databases under the package's version.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { version } from '../../package.json';
import { buildCreate, buildUpdate } from '../../src/domain/mutations';
import { readRecords } from '../../src/services/database/recordQueries';
import { HeadlessDevice } from './HeadlessDevice';
import { RealServer } from './RealServer';
import { getFixturePaths, type ReleaseManifest } from './upgradeFixtures';

async function writeFixtures(): Promise<void> {
  const paths = getFixturePaths(version);
  const server = await RealServer.create({ isPopulated: true });
  try {
    const practice = server.takePractice();
    const device = await HeadlessDevice.create(server, practice);
    await device.sync();
    const [client] = await readRecords(device.database, 'clients');
    const mutations = [
      buildUpdate('clients', client, { phone: '(360) 555-0177' }),
      buildCreate('visits', {
        clientId: client.id,
        kind: 'primary',
        date: new Date().toISOString(),
        vitals: { pulse: 72 },
      }),
    ];
    await device.write(...mutations);
    await device.database.close();

    const manifest: ReleaseManifest = {
      practice,
      deviceKey: device.deviceKey,
      pendingItemCount: mutations.length,
    };
    mkdirSync(dirname(paths.manifest), { recursive: true });
    writeFileSync(paths.manifest, `${JSON.stringify(manifest, null, 2)}\n`);
    writeFileSync(
      paths.device,
      gzipSync(readFileSync(join(server.directory, device.databaseName))),
    );
    await server.dumpDatabase(paths.server);
  } finally {
    await server.dispose();
  }
}

writeFixtures();
