import type { KeepAwakeServices } from '../../src/services/platform/keepAwakeServices';

export function createInMemoryKeepAwakeServices(): KeepAwakeServices {
  return {};
}
