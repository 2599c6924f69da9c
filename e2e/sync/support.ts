import { after, before } from 'node:test';
import { readServerAudit } from '../../dev/harness/faults';
import { HeadlessDevice, PASS_THROUGH, type Interceptor } from '../../dev/harness/HeadlessDevice';
import { RealServer } from '../../dev/harness/RealServer';
import { buildCreate, buildUpdate } from '../../src/domain/mutations';
import type { PatchOf } from '../../src/domain/records';

export const CLIENT = { type: 'prenatal', lastName: 'Lane' } as const;

export function buildVisit(clientId: string, recordId?: string) {
  const vitals = { bpSys: 120, bpDia: 80, pulse: 70 };
  return buildCreate(
    'visits',
    { clientId, kind: 'prenatal', date: '2027-01-04T17:00:00.000Z', vitals },
    recordId,
  );
}

export async function syncAll(...devices: HeadlessDevice[]) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

export async function editClient(
  device: HeadlessDevice,
  clientId: string,
  patch: PatchOf<'clients'>,
) {
  await device.write(buildUpdate('clients', await device.getRecord('clients', clientId), patch));
}

export async function editVisit(device: HeadlessDevice, visitId: string, patch: PatchOf<'visits'>) {
  await device.write(buildUpdate('visits', await device.getRecord('visits', visitId), patch));
}

/** Every value that the server's audit holds for `field`, applied or not, in order. */
export async function listAuditedValues(device: HeadlessDevice, field: string) {
  const changes = (await readServerAudit(device)).flatMap(event => event.changes);
  return changes.filter(change => change.field === field).map(change => change.newValue);
}

export function interceptNextPush(device: HeadlessDevice, interceptor: Interceptor) {
  device.intercept = (request, send) => {
    if (request.url !== '/sync/push') {
      return send();
    }
    device.intercept = PASS_THROUGH;
    return interceptor(request, send);
  };
}

/** Starts one server for the calling file. Each scenario gets a practice of its own. */
export function registerServer(practiceCount: number) {
  let server: RealServer;
  before(async () => {
    server = await RealServer.create({ practiceCount });
  });
  after(() => server.dispose());

  /** Two providers' devices that both hold one client and one draft visit. */
  return async function createScenario() {
    const practice = server.takePractice();
    const first = await HeadlessDevice.create(server, practice, 'owner');
    const second = await HeadlessDevice.create(server, practice, 'provider');
    const client = buildCreate('clients', CLIENT);
    const visit = buildVisit(client.recordId);
    await first.write(client, visit);
    await syncAll(first, second);
    return { server, practice, first, second, clientId: client.recordId, visitId: visit.recordId };
  };
}
