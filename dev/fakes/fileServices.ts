import type { FileServices } from '../../src/services/platform/fileServices';

export function createInMemoryFileServices(): FileServices {
  return {};
}
