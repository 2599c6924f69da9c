import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwakeServices } from '../keepAwakeServices';

export function createNativeKeepAwakeServices(): KeepAwakeServices {
  return {
    keepAwake: {
      setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    },
  };
}
