export interface KeepAwake {
  /** While true, the display does not dim or turn off. */
  setEnabled(isEnabled: boolean): void;
}

export interface KeepAwakeServices {
  keepAwake: KeepAwake;
}
