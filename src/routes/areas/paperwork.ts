import type { Area } from '../../contexts/AreasContext';

export const PAPERWORK_AREA: Area = {};
