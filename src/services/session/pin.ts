import { HOUR_MS } from '../../domain/dates';
import type { CoreServices } from '../platform/types';

export const PIN_LENGTH = 6;
const FREE_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30_000;
const SALT_BYTE_COUNT = 16;

type PinServices = Pick<CoreServices, 'secureStorage' | 'hashing' | 'clock'>;

interface StoredPin {
  salt: string;
  hash: string;
  failureCount: number;
  retryAtMs: number;
}

export type PinResult = { isCorrect: true } | { isCorrect: false; retryDelayMs: number };

function storePin(services: PinServices, profileId: string, pin: StoredPin): Promise<void> {
  return services.secureStorage.setItem(`pin.${profileId}`, JSON.stringify(pin));
}

function calculateRetryDelay(failureCount: number): number {
  return failureCount < FREE_ATTEMPT_COUNT
    ? 0
    : Math.min(FIRST_DELAY_MS * 2 ** (failureCount - FREE_ATTEMPT_COUNT), HOUR_MS);
}

export async function setPin(services: PinServices, profileId: string, pin: string): Promise<void> {
  const salt = services.hashing.createRandomHex(SALT_BYTE_COUNT);
  const hash = await services.hashing.hashPin(pin, salt);
  await storePin(services, profileId, { salt, hash, failureCount: 0, retryAtMs: 0 });
}

export async function verifyPin(
  services: PinServices,
  profileId: string,
  pin: string,
): Promise<PinResult> {
  const stored: StoredPin | null = JSON.parse(
    (await services.secureStorage.getItem(`pin.${profileId}`)) ?? 'null',
  );
  const nowMs = services.clock.now();
  if (!stored) {
    return { isCorrect: false, retryDelayMs: 0 };
  }
  // A clock that was set back restarts the delay and does not extend it.
  const remainingMs = Math.min(stored.retryAtMs - nowMs, calculateRetryDelay(stored.failureCount));
  if (remainingMs > 0) {
    await storePin(services, profileId, { ...stored, retryAtMs: nowMs + remainingMs });
    return { isCorrect: false, retryDelayMs: remainingMs };
  }
  // Count the attempt before checking it, so that killing the app does not grant another.
  const failureCount = stored.failureCount + 1;
  const retryDelayMs = calculateRetryDelay(failureCount);
  await storePin(services, profileId, {
    ...stored,
    failureCount,
    retryAtMs: retryDelayMs && nowMs + retryDelayMs,
  });
  if ((await services.hashing.hashPin(pin, stored.salt)) !== stored.hash) {
    return { isCorrect: false, retryDelayMs };
  }
  await storePin(services, profileId, { ...stored, failureCount: 0, retryAtMs: 0 });
  return { isCorrect: true };
}
