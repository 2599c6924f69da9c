import type { Area } from '../../contexts/AreasContext';

export const FILES_AREA: Area = {};
