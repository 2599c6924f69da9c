import type { UseQueryResult } from '@tanstack/react-query';
import { COLLECTIONS } from '../domain/collections/registry';
import type { CollectionName, SyncState } from '../domain/records';
import { countRecordsByCollection } from '../services/database/exportQueries';
import { readUploads } from '../services/database/fileRows';
import { OUTBOX_TOPIC } from '../services/database/outbox';
import { useLocalQuery } from './useLocalQuery';

export function useRecordCounts(): UseQueryResult<Partial<Record<CollectionName, number>>> {
  return useLocalQuery({
    key: ['recordCounts'],
    topics: COLLECTIONS.map(({ name }) => name),
    read: countRecordsByCollection,
  });
}

/** `synced` also for a file that another device added. */
export function useUploadState(fileId: string): SyncState {
  const state = useLocalQuery({
    key: ['upload', fileId],
    topics: [OUTBOX_TOPIC],
    read: database => readUploads(database, 'id = ?', [fileId]),
  }).data?.[0]?.state;
  if (state === 'failed' || state === 'discarded') {
    return 'failed';
  }
  return state === 'pending' ? state : 'synced';
}
