export interface KeepAwakeServices {}
