import type { CoreServices } from './types';

/** The device's capabilities. Each entry point builds one and passes it to `App`. */
export type AppServices = CoreServices;
