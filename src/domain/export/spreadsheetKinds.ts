import { COLLECTIONS } from '../collections/registry';
import type { CollectionName } from '../records';
import { SECTION_COLLECTIONS } from './chartSections';

/** Their records belong to no client. */
export const PRACTICE_WIDE_COLLECTIONS: readonly CollectionName[] = ['users', 'fees', 'payers'];

/** Settings and work queues. Episodes have an export of their own. */
const UNEXPORTED_COLLECTIONS: readonly string[] = [
  'episodes',
  'practices',
  'devices',
  'billingProfiles',
  'billingProviders',
  'documentTemplates',
  'documentRequests',
  'reviewItems',
  'labChecks',
];

const GROUPED_COLLECTIONS = {
  clients: [
    'clients',
    'healthHistories',
    'allergies',
    'medications',
    'priorPregnancies',
    'confidentialHistories',
  ],
  care: ['visits', 'visitDoses', 'careNotes', 'criticalEvents', 'addenda', 'reminders'],
  births: SECTION_COLLECTIONS.births,
  labs: SECTION_COLLECTIONS.labs,
  documents: ['messages', 'signedDocuments', 'attachments'],
  billing: ['charges', 'payments', 'claims', 'coverages', 'fees', 'payers'],
} as const satisfies Record<string, readonly CollectionName[]>;

const placedNames = [...UNEXPORTED_COLLECTIONS, ...Object.values(GROUPED_COLLECTIONS).flat()];

/** The exportable collections by heading. A collection that is not listed above joins `other`. */
export const SPREADSHEET_GROUPS: Record<string, readonly CollectionName[]> = {
  ...GROUPED_COLLECTIONS,
  other: COLLECTIONS.map(({ name }) => name).filter(name => !placedNames.includes(name)),
};
