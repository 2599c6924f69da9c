import type { KeepAwakeServices } from '../keepAwakeServices';

export function createNativeKeepAwakeServices(): KeepAwakeServices {
  return {};
}
