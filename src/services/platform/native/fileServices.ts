import type { FileServices } from '../fileServices';

export function createNativeFileServices(): FileServices {
  return {};
}
