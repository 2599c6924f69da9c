import type { Area } from '../../contexts/AreasContext';

export const REPORTS_AREA: Area = {};
