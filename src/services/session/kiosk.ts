import { MINUTE_MS, type Instant } from '../../domain/dates';
import type { CoreServices } from '../platform/types';
import type { Profile } from './profiles';

const KIOSK_KEY = 'kiosk';
const HEARTBEAT_KEY = 'kioskHeartbeat';

/** An unattended intake is hidden after this, so that the next person cannot read it. */
export const KIOSK_TIMEOUT_MINUTES = 15;

/** The tablet is in a client's hands. It is kept in the keychain, so it survives a restart. */
export interface Kiosk {
  /** The staff member who handed it over, and whose PIN ends it. */
  profileId: string;
  signedInAt: Profile['signedInAt'];
  clientId: string;
  includesHistory: boolean;
  /** Limits signing to one template. */
  templateId?: string;
  startedAt: Instant;
}

export interface StoredKiosk {
  kiosk: Kiosk;
  isPaused: boolean;
}

type KioskServices = Pick<CoreServices, 'secureStorage' | 'clock'>;

/** A kiosk ends with its profile, which a revoked device loses. */
export async function loadKiosk(
  { secureStorage, clock }: KioskServices,
  profiles: readonly Profile[],
): Promise<StoredKiosk | null> {
  const kiosk: Kiosk | null = JSON.parse((await secureStorage.getItem(KIOSK_KEY)) ?? 'null');
  const profile = profiles.find(({ id }) => id === kiosk?.profileId);
  if (!kiosk || profile?.signedInAt !== kiosk.signedInAt) {
    return null;
  }
  const idleMs = Math.abs(clock.now() - Number(await secureStorage.getItem(HEARTBEAT_KEY)));
  return { kiosk, isPaused: idleMs >= KIOSK_TIMEOUT_MINUTES * MINUTE_MS };
}

export async function saveKiosk(services: KioskServices, kiosk: Kiosk): Promise<void> {
  await saveKioskHeartbeat(services, true);
  await services.secureStorage.setItem(KIOSK_KEY, JSON.stringify(kiosk));
}

/** Records whether the intake is showing now, which decides whether a restart resumes it. */
export async function saveKioskHeartbeat(
  { secureStorage, clock }: KioskServices,
  isShowing: boolean,
): Promise<void> {
  await secureStorage.setItem(HEARTBEAT_KEY, String(isShowing ? clock.now() : 0));
}

export async function removeKiosk({ secureStorage }: KioskServices): Promise<void> {
  await secureStorage.removeItem(KIOSK_KEY);
}
