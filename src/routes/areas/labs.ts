import type { Area } from '../../contexts/AreasContext';

export const LABS_AREA: Area = {};
