import type { UseQueryResult } from '@tanstack/react-query';
import type { DocumentTemplate } from '../domain/paperwork/outstanding';
import type { Client } from '../domain/records';
import {
  OUTSTANDING_TOPICS,
  readOutstandingDocuments,
} from '../services/database/paperworkQueries';
import { useRecords } from './records';
import { useLocalQuery } from './useLocalQuery';

/** Every template, in signing order. */
export function useTemplates(): UseQueryResult<DocumentTemplate[]> {
  return useRecords('documentTemplates');
}

export function useOutstandingCount(client: Client): number {
  const query = useLocalQuery({
    key: ['outstandingCount', client.id, client.type, client.isInactive],
    topics: OUTSTANDING_TOPICS,
    read: async database =>
      (await readOutstandingDocuments(database, [client])).get(client.id)?.length ?? 0,
  });
  return query.data ?? 0;
}
