import { deriveId } from '../../domain/ids';
import type { Role } from '../../domain/records';
import type { CoreServices, SecureStorage } from '../platform/types';
import { TaskQueue } from '../TaskQueue';

const PROFILES_KEY = 'profiles';
const SECRET_BYTE_COUNT = 32;

/** The list is one keychain item, so an overlapping update could restore a removed profile. */
const updateQueue = new TaskQueue();

/** One user's sign-in to one practice on this device. */
export interface Profile {
  id: string;
  serverUrl: string;
  practiceId: string;
  practiceName: string;
  userId: string;
  userName: string;
  email: string;
  deviceId: string;
  roles: Role[];
  /** Distinguishes sign-ins, so that a fresh token reopens the workspace. */
  signedInAt: number;
}

/** Includes the server, so that another server cannot open a practice's data by naming its id. */
export function getWorkspaceId({
  practiceId,
  serverUrl,
}: Pick<Profile, 'practiceId' | 'serverUrl'>): string {
  return deriveId(practiceId, serverUrl);
}

export async function loadProfiles(storage: SecureStorage): Promise<Profile[]> {
  return JSON.parse((await storage.getItem(PROFILES_KEY)) ?? '[]');
}

function updateProfiles(
  storage: SecureStorage,
  update: (profiles: Profile[]) => Profile[],
): Promise<Profile[]> {
  return updateQueue.run(async () => {
    const profiles = update(await loadProfiles(storage));
    await storage.setItem(PROFILES_KEY, JSON.stringify(profiles));
    return profiles;
  });
}

export async function saveProfile(
  storage: SecureStorage,
  profile: Profile,
  token: string,
): Promise<Profile[]> {
  await storage.setItem(`token.${profile.id}`, token);
  return updateProfiles(storage, profiles => [
    profile,
    ...profiles.filter(({ id }) => id !== profile.id),
  ]);
}

export function renameProfile(
  storage: SecureStorage,
  profileId: string,
  names: Pick<Profile, 'practiceName' | 'userName'>,
): Promise<Profile[]> {
  return updateProfiles(storage, profiles =>
    profiles.map(profile => (profile.id === profileId ? { ...profile, ...names } : profile)),
  );
}

/** Removes tokens and PINs. The practice's database, with its outbox, stays on the device. */
export async function removeProfiles(
  storage: SecureStorage,
  isRemoved: (profile: Profile) => boolean,
): Promise<Profile[]> {
  const removed = (await loadProfiles(storage)).filter(isRemoved);
  const remaining = await updateProfiles(storage, profiles =>
    profiles.filter(profile => !isRemoved(profile)),
  );
  for (const profile of removed) {
    await storage.removeItem(`token.${profile.id}`);
    await storage.removeItem(`pin.${profile.id}`);
  }
  return remaining;
}

export async function loadToken(storage: SecureStorage, profile: Profile): Promise<string> {
  return (await storage.getItem(`token.${profile.id}`)) ?? '';
}

/** Returns the random secret stored under `key`, creating it on first use. */
export async function loadOrCreateSecret(
  { secureStorage, hashing }: Pick<CoreServices, 'secureStorage' | 'hashing'>,
  key: 'deviceKey' | 'databaseKey',
): Promise<string> {
  const stored = await secureStorage.getItem(key);
  if (stored) {
    return stored;
  }
  const secret = hashing.createRandomHex(SECRET_BYTE_COUNT);
  await secureStorage.setItem(key, secret);
  return secret;
}
