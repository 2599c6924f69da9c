import type { Area } from '../../contexts/AreasContext';
import { CORE_AREA } from './core';

/** In the order of their navigation items and slot contributions. */
export const AREAS: readonly Area[] = [CORE_AREA];
