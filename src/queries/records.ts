import type { UseQueryResult } from '@tanstack/react-query';
import type { Chart } from '../domain/chart';
import type { CollectionName, RecordOf } from '../domain/records';
import { LOCAL_STATE_TOPIC, readLocalState } from '../services/database/localState';
import {
  CHART_COLLECTIONS,
  countRecords,
  readChart,
  readRecord,
  readRecords,
  type RecordFilter,
} from '../services/database/recordQueries';
import { useLocalQuery } from './useLocalQuery';

export function useRecord<Name extends CollectionName>(
  collection: Name,
  recordId: string | null | undefined,
): UseQueryResult<RecordOf<Name> | null> {
  return useLocalQuery({
    key: ['record', collection, recordId],
    topics: [collection],
    read: async database => (recordId ? readRecord(database, collection, recordId) : null),
  });
}

/** To page, raise `filter.limit`: the rows on screen stay while the longer list loads. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
  filter: RecordFilter = {},
): UseQueryResult<RecordOf<Name>[]> {
  return useLocalQuery({
    key: ['records', collection, filter],
    topics: [collection],
    read: database => readRecords(database, collection, filter),
    keepsPreviousData: filter.limit !== undefined,
  });
}

export function useRecordCount(collection: CollectionName, filter: RecordFilter = {}): number {
  const query = useLocalQuery({
    key: ['recordCount', collection, filter],
    topics: [collection],
    read: database => countRecords(database, collection, filter),
  });
  return query.data ?? 0;
}

export function useChart(
  clientId: string,
  { skipsRendering = false } = {},
): UseQueryResult<Chart | null> {
  return useLocalQuery({
    key: ['chart', clientId],
    topics: CHART_COLLECTIONS,
    read: database => readChart(database, clientId),
    skipsRendering,
  });
}

export function useLocalState<Value>(key: string): UseQueryResult<Value | null> {
  return useLocalQuery({
    key: ['localState', key],
    topics: [`${LOCAL_STATE_TOPIC}:${key}`],
    read: database => readLocalState<Value>(database, key),
  });
}
