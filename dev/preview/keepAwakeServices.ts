import type { KeepAwakeServices } from '../../src/services/platform/keepAwakeServices';

export function createPreviewKeepAwakeServices(): KeepAwakeServices {
  return {};
}
