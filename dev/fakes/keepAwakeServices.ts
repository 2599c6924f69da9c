import type { KeepAwake, KeepAwakeServices } from '../../src/services/platform/keepAwakeServices';

class InMemoryKeepAwake implements KeepAwake {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}

export function createInMemoryKeepAwakeServices(): KeepAwakeServices {
  return { keepAwake: new InMemoryKeepAwake() };
}
