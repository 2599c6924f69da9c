import type { Area } from '../../contexts/AreasContext';

export const BILLING_AREA: Area = {};
