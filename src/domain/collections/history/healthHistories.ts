import { defineFields } from '../../fields/definition';
import { deriveId } from '../../ids';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection } from '../definition';
import { HISTORY_QUESTION_FIELDS, checkChecklists } from './questions';

const SAFETY_ANSWER = {
  type: 'choice',
  options: ['yes', 'no', 'unsure', 'declined'],
  optionsKey: 'history.answerOptions',
} as const;

export function deriveHealthHistoryId(clientId: string): string {
  return deriveId(clientId, 'healthHistory');
}

export function deriveConfidentialHistoryId(clientId: string): string {
  return deriveId(clientId, 'confidentialHistory');
}

export const SOURCE_FIELDS = defineFields('history.fields', {
  source: { type: 'choice', options: ['staff', 'kiosk', 'portal'] },
});

export const HEALTH_HISTORIES = defineCollection({
  name: 'healthHistories',
  labelKey: 'history.name',
  writerRoles: CLINICAL_ROLES,
  rules: [checkChecklists],
  fields: [
    ...HISTORY_QUESTION_FIELDS,
    ...SOURCE_FIELDS,
    ...defineFields('history.fields', {
      completedAt: { type: 'dateTime' },
      reviewedAt: { type: 'dateTime' },
    }),
  ],
  getIndexValues: history => ({ clientId: history.clientId }),
});

/** Asked with the client alone. The kiosk and the portal never load it. */
export const CONFIDENTIAL_HISTORIES = defineCollection({
  name: 'confidentialHistories',
  labelKey: 'confidentialHistory.name',
  writerRoles: CLINICAL_ROLES,
  readerRoles: CLINICAL_ROLES,
  // Keeps the answers out of `Chart`, and so out of everything that is built from one.
  isPaged: true,
  fields: defineFields('confidentialHistory.fields', {
    askedOn: { type: 'date' },
    feelsSafe: SAFETY_ANSWER,
    hasCurrentAbuse: SAFETY_ANSWER,
    hasPastAbuse: SAFETY_ANSWER,
    hasCoercion: SAFETY_ANSWER,
    notes: { type: 'multiline' },
  }),
  getIndexValues: history => ({ clientId: history.clientId }),
});

export const ALLERGY_FIELDS = defineFields('allergy.fields', {
  substance: { type: 'text', isRequired: true },
  reaction: { type: 'text' },
  severity: { type: 'choice', options: ['mild', 'moderate', 'severe'] },
});

export const ALLERGIES = defineCollection({
  name: 'allergies',
  labelKey: 'allergy.name',
  writerRoles: CLINICAL_ROLES,
  fields: [...ALLERGY_FIELDS, ...SOURCE_FIELDS],
  getIndexValues: allergy => ({ clientId: allergy.clientId }),
});

export const MEDICATION_FIELDS = defineFields('medication.fields', {
  name: { type: 'text', isRequired: true },
  dose: { type: 'text' },
  reason: { type: 'text' },
});

/** Only staff stop a medication. */
export const MEDICATION_STATUS_FIELDS = defineFields('medication.fields', {
  isStopped: { type: 'boolean' },
});

export const MEDICATIONS = defineCollection({
  name: 'medications',
  labelKey: 'medication.name',
  writerRoles: CLINICAL_ROLES,
  fields: [...MEDICATION_FIELDS, ...MEDICATION_STATUS_FIELDS, ...SOURCE_FIELDS],
  getIndexValues: medication => ({ clientId: medication.clientId }),
});
