import { buildCommand, type Command } from './mutations';
import type { Schemas } from './records';

export const ACCESS_EVENT_PATH = '/access-events';
const MAX_SUBJECT_LENGTH = 200;

export interface AccessEvent {
  action: Schemas['AccessEventRequest']['action'];
  /** Absent for an event that concerns the whole practice, such as a spreadsheet export. */
  clientId?: string;
  /** What was printed, emailed or exported, in the user's words, such as "Transfer summary". */
  subject?: string;
}

/** The outbox command that adds `event` to the audit log. */
export function buildAccessEvent({ action, clientId, subject }: AccessEvent): Command {
  return buildCommand({
    path: ACCESS_EVENT_PATH,
    labelKey: `audit.actions.${action}`,
    clientId,
    body: {
      action,
      clientId,
      subject: subject && Array.from(subject).slice(0, MAX_SUBJECT_LENGTH).join(''),
    },
  });
}
