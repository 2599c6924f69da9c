import { join } from 'node:path';
import type { PracticeLogins } from './RealServer';

export const FIXTURES_DIRECTORY = 'e2e/sync/releases';

/** A server and one of its devices as a release stored them, with what they held. */
export interface ReleaseManifest {
  practice: PracticeLogins;
  deviceKey: string;
  pendingItemCount: number;
}

export function getFixturePaths(release: string): Record<'manifest' | 'server' | 'device', string> {
  const directory = join(FIXTURES_DIRECTORY, release);
  return {
    manifest: join(directory, 'manifest.json'),
    server: join(directory, 'server.dump'),
    device: join(directory, 'device.db.gz'),
  };
}
