import { defineFields } from '../../fields/definition';
import { CLINICAL_ROLES, STAFF_ROLES } from '../../roles';
import { defineCollection, type CollectionDefinition } from '../definition';

const REVIEW_KINDS = ['email', 'labResult', 'unreadableLab', 'claimReply'] as const;

const MESSAGES = defineCollection({
  name: 'messages',
  labelKey: 'message.name',
  writerRoles: CLINICAL_ROLES,
  isDeletable: false,
  isPaged: true,
  fields: defineFields('message.fields', {
    at: { type: 'dateTime' },
    channel: { type: 'choice', options: ['chat', 'email'] },
    direction: { type: 'choice', options: ['in', 'out'] },
    urgent: { type: 'boolean' },
    emailAddress: { type: 'email' },
    subject: { type: 'text' },
    body: { type: 'multiline' },
    emailStatus: { type: 'choice', options: ['queued', 'sent', 'failed'] },
    isRead: { type: 'boolean' },
    seenAt: { type: 'dateTime' },
    respondedAt: { type: 'dateTime' },
    respondedBy: { type: 'reference', collection: 'users' },
    clientId: { type: 'reference', collection: 'clients' },
  }),
  getIndexValues(message) {
    const index = { clientId: message.clientId, sortKey: message.at };
    if (!message.clientId) {
      return { ...index, status: 'unassigned' };
    }
    if (message.urgent && !message.respondedAt) {
      return { ...index, status: 'unanswered' };
    }
    return { ...index, status: message.direction === 'in' && !message.isRead ? 'unread' : 'done' };
  },
});

const REVIEW_ITEMS = defineCollection({
  name: 'reviewItems',
  labelKey: 'review.name',
  writerRoles: STAFF_ROLES,
  isDeletable: false,
  isPaged: true,
  fields: defineFields('review.fields', {
    kind: { type: 'choice', options: REVIEW_KINDS },
    summary: { type: 'text' },
    details: { type: 'multiline' },
    status: { type: 'choice', options: ['open', 'resolved', 'dismissed'] },
  }),
  getIndexValues: item => ({ status: item.status, parentId: item.sourceId }),
});

export const MESSAGING_COLLECTIONS: readonly CollectionDefinition[] = [MESSAGES, REVIEW_ITEMS];
