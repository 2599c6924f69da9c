import type { KeepAwakeServices } from '../../src/services/platform/keepAwakeServices';

/** The preview leaves the display alone and shows the state as `data-keep-awake` on the body. */
export function createPreviewKeepAwakeServices(): KeepAwakeServices {
  return {
    keepAwake: {
      setEnabled(isEnabled) {
        document.body.dataset.keepAwake = String(isEnabled);
      },
    },
  };
}
