import type { NetworkMode } from '../fakes/SimulatedNetwork';

/** The toolbar and the end-to-end tests write this key; the app's frame follows it. */
export const NETWORK_MODE_KEY = 'preview.networkMode';

export function readNetworkMode(): NetworkMode {
  return (localStorage.getItem(NETWORK_MODE_KEY) as NetworkMode | null) ?? 'online';
}
