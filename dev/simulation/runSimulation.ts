import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS } from '../../src/domain/dates';
import { ApiError } from '../../src/services/api/client';
import { createNetworkError } from '../harness/faults';
import { HeadlessDevice, PASS_THROUGH, type Interceptor } from '../harness/HeadlessDevice';
import { Random } from '../harness/random';
import type { RealServer } from '../harness/RealServer';
import { findViolations, type Violations } from './invariants';
import { Ledger, SimulatedUser } from './operations';

const OPERATIONS_PER_SERVER_KILL = 10_000;
const SETTLING_ROUND_COUNT = 4;
const CLOCK_SKEWS_MS = [0, 0, 90_000, -DAY_MS, 365 * DAY_MS];

function createFaultyNetwork(random: Random): Interceptor {
  return async (_, send) => {
    const percentile = random.getInteger(0, 99);
    if (percentile < 5) {
      throw createNetworkError();
    }
    if (percentile < 10) {
      await send();
      throw createNetworkError();
    }
    if (percentile < 13) {
      // The request arrives after the device has given up on it and moved on.
      delay(random.getInteger(10, 200))
        .then(send)
        .catch(() => undefined);
      throw createNetworkError();
    }
    const [response] = await Promise.all(percentile < 20 ? [send(), send()] : [send()]);
    await delay(percentile < 30 ? random.getInteger(1, 30) : 0);
    return response;
  };
}

async function attemptSync(device: HeadlessDevice): Promise<void> {
  try {
    await device.sync();
  } catch (error) {
    // Only the simulated faults are expected; a response with an error status is a defect.
    if (!(error instanceof ApiError && error.status === null)) {
      throw error;
    }
    await delay(20);
  }
}

/** The seed fixes each device's choices; the order in which their requests arrive still varies. */
export async function runSimulation(
  server: RealServer,
  seed: number,
  operationCount: number,
): Promise<Violations> {
  const random = new Random(seed);
  const practice = server.takePractice();
  const ledger = new Ledger();
  const devices = await Promise.all(
    Array.from({ length: random.getInteger(3, 5) }, (_, index) =>
      HeadlessDevice.create(server, practice, index % 2 ? 'provider' : 'owner'),
    ),
  );
  const killInterval = Math.min(OPERATIONS_PER_SERVER_KILL, Math.ceil(operationCount / 2));
  let startedCount = 0;
  let serverRestart = Promise.resolve();

  async function runDevice(device: HeadlessDevice, deviceRandom: Random): Promise<void> {
    const user = new SimulatedUser(device, ledger, deviceRandom);
    device.intercept = createFaultyNetwork(new Random(deviceRandom.getInteger(1, 1e6)));
    while (startedCount < operationCount) {
      // The user keeps saving while the sync is in flight.
      const sync = deviceRandom.isChosen(0.8) ? attemptSync(device) : undefined;
      for (
        let remaining = deviceRandom.getInteger(1, 40);
        remaining > 0 && startedCount < operationCount;
        remaining--
      ) {
        startedCount += 1;
        if (startedCount % killInterval === 0 && startedCount < operationCount) {
          serverRestart = serverRestart.then(() => server.kill()).then(() => server.start());
        }
        await user.performOperation();
        await delay(0);
      }
      await Promise.all([sync, deviceRandom.isChosen(0.7) && serverRestart]);
      device.clockSkewMs = deviceRandom.pickItem(CLOCK_SKEWS_MS);
      if (deviceRandom.isChosen(0.05)) {
        await device.restart();
      }
    }
    device.intercept = PASS_THROUGH;
  }

  await Promise.all(
    devices.map(device => runDevice(device, new Random(random.getInteger(1, 1e6)))),
  );
  await serverRestart;
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    for (const device of devices) {
      await device.sync();
    }
  }
  const reference = await HeadlessDevice.create(server, practice);
  await reference.sync();
  return findViolations(ledger, devices, reference);
}
