import type { Area } from '../../contexts/AreasContext';

export const PRACTICE_AREA: Area = {};
