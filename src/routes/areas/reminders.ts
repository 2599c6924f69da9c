import type { Area } from '../../contexts/AreasContext';

export const REMINDERS_AREA: Area = {};
