import type { CollectionDefinition } from '../definition';
import { LABOR_ENTRIES } from './laborEntries';
import { LABORS, POSTPARTUM_RECORDS } from './labors';
import { NEWBORNS, NEWBORN_CHECKLIST_ITEMS } from './newborns';
import { HOSPITAL_OUTCOMES, TRANSFERS } from './transfers';

export const LABOR_COLLECTIONS: readonly CollectionDefinition[] = [
  LABORS,
  LABOR_ENTRIES,
  NEWBORNS,
  NEWBORN_CHECKLIST_ITEMS,
  POSTPARTUM_RECORDS,
  TRANSFERS,
  HOSPITAL_OUTCOMES,
];
