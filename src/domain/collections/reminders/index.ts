import { defineFields, listFields, type FormSection } from '../../fields/definition';
import { STAFF_ROLES } from '../../roles';
import { defineCollection, type CollectionDefinition } from '../definition';

const LABELS = 'reminder.fields';

export const RESOLUTIONS = ['given', 'declined', 'handedOver', 'notNeeded'] as const;

export const REMINDER_SECTIONS: FormSection[] = [
  {
    fields: defineFields(LABELS, {
      text: { type: 'text', isRequired: true, width: 'full' },
      dueAt: { type: 'dateTime', isRequired: true, allowsFuture: true },
      kind: {
        type: 'choice',
        options: ['visit', 'lab', 'document', 'rhImmuneGlobulin', 'other'],
        isVisible: values => !values.rule,
      },
    }),
  },
];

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
      status: reminder.done ? 'done' : 'open',
      sortKey: reminder.done ? reminder.doneAt : reminder.dueAt,
    }),
  }),
];
