import type { AppServices } from '../services/platform/AppServices';
import type { BaseServices } from '../services/platform/types';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');

/** For components that the portal shares, which has no database or keychain. */
export const [BaseServicesContext, useBaseServices] =
  createRequiredContext<BaseServices>('BaseServicesContext');
