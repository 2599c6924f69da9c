import type { UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { AUDIT_TOPIC, readClientAudit, type AuditEntry } from '../services/database/audit';
import { OUTBOX_TOPIC } from '../services/database/outbox';
import { useLocalQuery } from './useLocalQuery';

export function useClientAudit(clientId: string, limit: number): UseQueryResult<AuditEntry[]> {
  const { deviceId } = useWorkspace().profile;
  return useLocalQuery({
    key: ['clientAudit', clientId, limit],
    topics: [AUDIT_TOPIC, OUTBOX_TOPIC],
    read: database => readClientAudit(database, { clientId, deviceId, limit }),
    keepsPreviousData: true,
  });
}
