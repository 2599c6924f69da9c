import type { UseQueryResult } from '@tanstack/react-query';
import {
  DRAFT_COLLECTIONS,
  readClientList,
  readClientStatistics,
  type ClientListEntry,
  type ClientListRequest,
  type ClientStatistics,
} from '../services/database/clientQueries';
import { useLocalQuery } from './useLocalQuery';

const TOPICS = ['clients', 'episodes', 'labors', 'newborns', ...DRAFT_COLLECTIONS];

export function useClientList(request: ClientListRequest): UseQueryResult<ClientListEntry[]> {
  return useLocalQuery({
    key: ['clientList', request],
    topics: TOPICS,
    read: database => readClientList(database, request),
    keepsPreviousData: true,
  });
}

export function useClientStatistics(today: string): UseQueryResult<ClientStatistics> {
  return useLocalQuery({
    key: ['clientStatistics', today],
    topics: TOPICS,
    read: database => readClientStatistics(database, today),
    keepsPreviousData: true,
  });
}
