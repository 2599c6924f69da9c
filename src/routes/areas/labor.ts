import type { Area } from '../../contexts/AreasContext';

export const LABOR_AREA: Area = {};
