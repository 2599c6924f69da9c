import { createInMemoryServices } from '../../../dev/fakes/createInMemoryServices';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { DAY_MS } from '../../domain/dates';
import { setPin, verifyPin } from './pin';

async function createServicesAfterFailures(failureCount: number) {
  const clock = { nowMs: 0, now: () => clock.nowMs };
  const services = { ...createInMemoryServices(new FakeApi()), clock };
  await setPin(services, 'profile', '246810');
  for (let index = 0; index < failureCount; index++) {
    await verifyPin(services, 'profile', '000000');
  }
  return services;
}

test('accepts the PIN after four failures', async () => {
  const services = await createServicesAfterFailures(4);

  expect(await verifyPin(services, 'profile', '246810')).toEqual({ isCorrect: true });
});

test('refuses even the correct PIN during the delay that follows five failures', async () => {
  const services = await createServicesAfterFailures(5);

  expect(await verifyPin(services, 'profile', '246810')).toEqual({
    isCorrect: false,
    retryDelayMs: 30_000,
  });
});

test('doubles the delay with each further failure', async () => {
  const services = await createServicesAfterFailures(5);
  services.clock.nowMs = 30_000;

  expect(await verifyPin(services, 'profile', '000000')).toEqual({
    isCorrect: false,
    retryDelayMs: 60_000,
  });
});

test('waits only the delay after the clock is set back a day', async () => {
  const services = await createServicesAfterFailures(5);
  services.clock.nowMs = -DAY_MS;
  await verifyPin(services, 'profile', '246810');
  services.clock.nowMs += 30_000;

  expect(await verifyPin(services, 'profile', '246810')).toEqual({ isCorrect: true });
});
