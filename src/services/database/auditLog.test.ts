import Papa from 'papaparse';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { buildAccessEvent } from '../../domain/accessEvents';
import { MINUTE_MS, toInstant } from '../../domain/dates';
import { buildCreate, buildDelete } from '../../domain/mutations';
import type { AuditEvent } from '../../domain/records';
import { i18n } from '../../locales/i18n';
import { MAX_EXPORTED_EVENTS, buildAuditLogCsv } from '../export/auditLogCsv';
import { Formatter } from '../formatting/formatter';
import { SYNC_KEYS } from '../sync/context';
import { storeAuditEvents } from './audit';
import { readAuditLog, type AuditFilter } from './auditLog';
import type { Database } from './Database';
import { writeLocalState } from './localState';

function buildEvent(version: number, overrides: Partial<AuditEvent> = {}): AuditEvent {
  return {
    id: `event-${version}`,
    version,
    action: 'view',
    recordType: 'clients',
    recordId: 'ada',
    clientId: 'ada',
    userId: 'rosa',
    submittedBy: 'rosa',
    deviceId: 'clinic',
    sequence: 0,
    at: '2025-03-10T12:00:00.000Z',
    receivedAt: '2025-03-20T12:00:00.000Z',
    status: 'applied',
    changes: [],
    ...overrides,
  };
}

async function createDevice(events: AuditEvent[]) {
  const device = await createTestDevice();
  await device.database.transact(transaction => storeAuditEvents(transaction, events));
  return device;
}

function readLog(database: Database, filter: AuditFilter) {
  return readAuditLog(database, { filter, localDeviceId: 'local', limit: 50 });
}

async function exportLog(database: Database, filter: AuditFilter = {}) {
  const formatter = new Formatter(i18n.t, { timezone: 'America/New_York', units: 'us' });
  const request = { filter, localDeviceId: 'local' };
  const file = await buildAuditLogCsv(database, formatter, request, jest.fn());
  const text = new TextDecoder().decode(file.bytes);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test.each<[AuditFilter, number[]]>([
  [{}, [4, 3, 2, 1, 5]],
  [{ clientId: 'jon' }, [2]],
  [{ userId: 'kim' }, [3]],
  [{ deviceId: 'bag' }, [4]],
  [{ userId: 'rosa', deviceId: 'clinic' }, [2, 1, 5]],
  [{ userId: 'kim', deviceId: 'bag' }, []],
  [{ until: '2025-03-10T12:00:00.000Z' }, [5]],
  [{ from: '2025-03-10T12:00:00.000Z', userId: 'rosa', clientId: 'ada' }, [4, 1]],
])('filter %j lists its events by the time that they happened', async (filter, versions) => {
  const { database } = await createDevice([
    buildEvent(1),
    buildEvent(2, { clientId: 'jon' }),
    buildEvent(3, { userId: 'kim' }),
    buildEvent(4, { deviceId: 'bag' }),
    buildEvent(5, { at: '2025-03-01T12:00:00.000Z' }),
  ]);

  const entries = await readLog(database, filter);

  expect(entries.map(entry => entry.id)).toEqual(versions.map(version => `event-${version}`));
});

test('lists an offline print as pending, only under its own device', async () => {
  const { database, write } = await createDevice([]);
  await write(buildAccessEvent({ action: 'print', clientId: 'ada', subject: 'Chart' }));

  expect(await readLog(database, { deviceId: 'local' })).toMatchObject([
    { action: 'print', status: 'pending', changes: [{ newValue: 'Chart' }] },
  ]);
  expect(await readLog(database, { deviceId: 'bag' })).toEqual([]);
});

test('exports a change in the practice time zone, with a formula kept as text', async () => {
  const changes = [{ field: 'phone', oldValue: '555', newValue: '=1+1', applied: true }];
  const { database } = await createDevice([buildEvent(1, { action: 'update', changes })]);

  expect(await exportLog(database)).toMatchObject([
    {
      'Time (America/New_York)': '2025-03-10 08:00:00',
      Action: 'Client edited',
      Field: 'Phone',
      'Old value': '555',
      'New value': "'=1+1",
    },
  ]);
});

test('exports more than one chunk of events, newest first', async () => {
  const events = Array.from({ length: 600 }, (_, index) =>
    buildEvent(index + 1, { recordId: `record-${index}`, at: toInstant(-index * MINUTE_MS) }),
  );
  const { database } = await createDevice(events);

  const recordIds = (await exportLog(database)).map(row => Object.values(row).at(-1));

  expect(recordIds).toEqual(events.map(event => event.recordId));
});

test('exports the name of a deleted client', async () => {
  const { database, write } = await createDevice([]);
  const creation = buildCreate('clients', { type: 'primary', firstName: 'Zoë', lastName: 'Lane' });
  await write(creation, buildDelete('clients', { id: creation.recordId, version: 0 }));

  expect((await exportLog(database))[0]).toMatchObject({
    Action: 'Client deleted',
    'Client or subject': 'Zoë Lane',
  });
});

test('refuses to export more than MAX_EXPORTED_EVENTS', async () => {
  const { database } = await createDevice(
    Array.from({ length: MAX_EXPORTED_EVENTS + 1 }, (_, index) => buildEvent(index + 1)),
  );

  await expect(exportLog(database)).rejects.toThrow('Choose a shorter date range');
});

test('refuses to export while the history is still being pulled', async () => {
  const { database } = await createDevice([buildEvent(1)]);
  await database.transact(transaction =>
    writeLocalState(transaction, SYNC_KEYS.recordCursor, 9000),
  );

  await expect(exportLog(database)).rejects.toThrow('still copying the log');
});
