import { LAB_ASSIGNMENT_PATH } from '../domain/labs/commands';
import type { OutboxItem } from '../services/database/outbox';
import { useQueuedCommands } from './sync';

/** The latest assignment of the report that the server has not yet applied. */
export function useQueuedAssignment(reportId: string): OutboxItem | undefined {
  return useQueuedCommands(LAB_ASSIGNMENT_PATH)
    .filter(item => item.payload.reportId === reportId)
    .at(-1);
}
