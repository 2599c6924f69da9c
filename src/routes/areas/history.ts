import type { Area } from '../../contexts/AreasContext';

export const HISTORY_AREA: Area = {};
