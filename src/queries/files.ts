import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { COLLECTIONS } from '../domain/collections/registry';
import type { CollectionName, SyncState } from '../domain/records';
import { countRecordsByCollection } from '../services/database/exportQueries';
import { readUploads } from '../services/database/fileRows';
import { OUTBOX_TOPIC } from '../services/database/outbox';
import { useLocalQuery } from './useLocalQuery';

/** An `Image` source for a stored JPEG. */
export function useImageUri(fileId: string): UseQueryResult<string> {
  const { images } = useServices();
  const { readFile } = useWorkspace();
  return useQuery({
    queryKey: ['imageUri', fileId],
    queryFn: async () => images.createJpegUri(await readFile(fileId)),
    staleTime: Infinity,
  });
}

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
