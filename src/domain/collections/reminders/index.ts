import { defineFields, listFields, type FormSection } from '../../fields/definition';
import type { RecordOf } from '../../records';
import { STAFF_ROLES } from '../../roles';
import { defineCollection, type CollectionDefinition } from '../definition';

const LABELS = 'reminder.fields';

export const RESOLUTIONS = ['given', 'declined', 'handedOver', 'notNeeded'] as const;

export const REMINDER_SECTIONS: FormSection[] = [
  {
    fields: defineFields(LABELS, {
      text: { type: 'text', isRequired: true, width: 'full' },
      dueAt: { type: 'dateTime', isRequired: true, allowsFuture: true },
    }),
  },
  {
    fields: defineFields(LABELS, {
      kind: {
        type: 'choice',
        options: ['visit', 'lab', 'document', 'rhImmuneGlobulin', 'other'],
        isVisible: values => !values.rule,
      },
    }),
  },
];

/** An edited suggestion is listed only while the schedule still gives it. */
function getStatus(reminder: RecordOf<'reminders'>): string {
  if (reminder.done) {
    return 'done';
  }
  return reminder.rule ? 'edited' : 'open';
}

export const REMINDERS_COLLECTIONS: readonly CollectionDefinition[] = [
  defineCollection({
    name: 'reminders',
    labelKey: 'reminder.name',
    writerRoles: STAFF_ROLES,
    isPaged: true,
    atomicGroups: [
      ['done', 'doneAt', 'resolution'],
      ['dueAt', 'isRescheduled'],
    ],
    fields: [
      ...listFields(REMINDER_SECTIONS),
      ...defineFields(LABELS, {
        done: { type: 'boolean' },
        resolution: { type: 'choice', options: RESOLUTIONS },
      }),
    ],
    getIndexValues: reminder => ({
      clientId: reminder.clientId,
      status: getStatus(reminder),
      sortKey: reminder.done ? reminder.doneAt : reminder.dueAt,
    }),
  }),
];
