import type { Area } from '../../contexts/AreasContext';
import { BILLING_AREA } from './billing';
import { CORE_AREA } from './core';
import { FILES_AREA } from './files';
import { HISTORY_AREA } from './history';
import { LABOR_AREA } from './labor';
import { LABS_AREA } from './labs';
import { MESSAGING_AREA } from './messaging';
import { PAPERWORK_AREA } from './paperwork';
import { PRACTICE_AREA } from './practice';
import { REMINDERS_AREA } from './reminders';
import { REPORTS_AREA } from './reports';

/** In the order of their navigation items and slot contributions. */
export const AREAS: readonly Area[] = [
  CORE_AREA,
  REMINDERS_AREA,
  MESSAGING_AREA,
  LABS_AREA,
  BILLING_AREA,
  REPORTS_AREA,
  HISTORY_AREA,
  LABOR_AREA,
  FILES_AREA,
  PAPERWORK_AREA,
  PRACTICE_AREA,
];
