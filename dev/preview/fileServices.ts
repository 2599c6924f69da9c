import type { FileServices } from '../../src/services/platform/fileServices';

export function createPreviewFileServices(): FileServices {
  return {};
}
