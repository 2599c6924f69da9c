import type { Area } from '../../contexts/AreasContext';

export const MESSAGING_AREA: Area = {};
