import { BrowserDatePicker } from '../../portal/services/BrowserDatePicker';
import type { AppServices } from '../../src/services/platform/AppServices';
import { networkTransport } from '../../src/services/platform/networkTransport';
import type { SecureStorage } from '../../src/services/platform/types';
import { SimulatedNetwork } from '../fakes/SimulatedNetwork';
import { browserSql } from './browserSql';
import { readNetworkMode } from './networkMode';
import { createPreviewFileServices } from './fileServices';
import { createPreviewPdfViewServices } from './pdfViewServices';
import { createPreviewNotificationServices } from './notificationServices';
import { createPreviewKeepAwakeServices } from './keepAwakeServices';

function createBrowserStorage(prefix: string): SecureStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Browser stand-ins. Nothing is encrypted, so the preview is for invented data only. */
export function createPreviewServices(): AppServices {
  const network = new SimulatedNetwork(networkTransport);
  network.setMode(readNetworkMode());
  window.addEventListener('storage', () => network.setMode(readNetworkMode()));
  return {
    ...createPreviewFileServices(),
    ...createPreviewPdfViewServices(),
    ...createPreviewNotificationServices(),
    ...createPreviewKeepAwakeServices(),
    sql: browserSql,
    secureStorage: createBrowserStorage('secure.'),
    preferenceStorage: createBrowserStorage('preferences.'),
    hashing: {
      hashPin: async (pin, salt) =>
        formatHex(
          new Uint8Array(
            await crypto.subtle.digest('SHA-256', new TextEncoder().encode(salt + pin)),
          ),
        ),
      createRandomHex: byteCount => formatHex(crypto.getRandomValues(new Uint8Array(byteCount))),
    },
    connectivity: network.connectivity,
    deviceIdentity: { getLabel: async () => 'Preview tablet' },
    crashReporter: { report: error => console.error(error) },
    clock: { now: () => Date.now() },
    transport: network,
    DatePicker: BrowserDatePicker,
    defaultServerUrl: import.meta.env.VITE_SERVER_URL ?? 'http://localhost:8000',
  };
}
