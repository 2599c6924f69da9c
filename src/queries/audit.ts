import type { UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { AUDIT_TOPIC, readClientAudit, type AuditEntry } from '../services/database/audit';
import {
  isAuditLogPartial,
  readAuditLog,
  readAuditNames,
  type AuditFilter,
} from '../services/database/auditLog';
import { OUTBOX_TOPIC } from '../services/database/outbox';
import { getAuditSubjectId, redactAuditEntry } from '../services/formatting/audit';
import { useRoles } from './practice';
import { useLocalQuery } from './useLocalQuery';

export function useClientAudit(clientId: string, limit: number): UseQueryResult<AuditEntry[]> {
  const { deviceId } = useWorkspace().profile;
  const roles = useRoles();
  return useLocalQuery({
    key: ['clientAudit', clientId, limit, roles],
    topics: [AUDIT_TOPIC, OUTBOX_TOPIC],
    async read(database) {
      const entries = await readClientAudit(database, { clientId, deviceId, limit });
      return entries.map(entry => redactAuditEntry(entry, roles));
    },
    keepsPreviousData: true,
  });
}

interface AuditLogPage {
  entries: AuditEntry[];
  /** The names of the entries' subjects, by id. */
  names: Map<string, string>;
  isPartial: boolean;
}

export function useAuditLog(filter: AuditFilter, limit: number): UseQueryResult<AuditLogPage> {
  const localDeviceId = useWorkspace().profile.deviceId;
  const roles = useRoles();
  return useLocalQuery({
    key: ['auditLog', filter, limit, roles],
    topics: [AUDIT_TOPIC, OUTBOX_TOPIC],
    async read(database) {
      const entries = await readAuditLog(database, { filter, localDeviceId, limit });
      const names = await readAuditNames(database, entries.map(getAuditSubjectId));
      return {
        entries: entries.map(entry => redactAuditEntry(entry, roles)),
        names,
        isPartial: await isAuditLogPartial(database),
      };
    },
    keepsPreviousData: true,
  });
}

/** The name of a client, also a deleted one, or of a user or device. */
export function useAuditName(id: string | null | undefined): string | null | undefined {
  return useLocalQuery({
    key: ['auditName', id],
    topics: ['clients', 'users', 'devices'],
    read: async database => (id ? ((await readAuditNames(database, [id])).get(id) ?? null) : null),
  }).data;
}
