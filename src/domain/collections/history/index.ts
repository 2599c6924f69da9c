import type { CollectionDefinition } from '../definition';
import { CARE_NOTES } from './careNotes';
import { CRITICAL_EVENTS } from './criticalEvents';
import {
  ALLERGIES,
  CONFIDENTIAL_HISTORIES,
  HEALTH_HISTORIES,
  MEDICATIONS,
} from './healthHistories';
import { PRIOR_PREGNANCIES } from './priorPregnancies';
import { VISIT_DOSES } from './visitDoses';

export const HISTORY_COLLECTIONS: readonly CollectionDefinition[] = [
  ALLERGIES,
  MEDICATIONS,
  HEALTH_HISTORIES,
  CONFIDENTIAL_HISTORIES,
  PRIOR_PREGNANCIES,
  VISIT_DOSES,
  CRITICAL_EVENTS,
  CARE_NOTES,
];
