import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../contexts/WorkspaceContext';
import type { Schemas } from '../domain/records';
import {
  checkSftpConnection,
  deleteSftpConnection,
  fetchSftpConnection,
  saveSftpConnection,
  type SftpConnection,
  type SftpConnectionName,
} from '../services/api/gateways';

export interface SftpConnectionResource {
  query: UseQueryResult<SftpConnection>;
  save(settings: Schemas['SftpSettings']): Promise<void>;
  check(): Promise<void>;
  remove(): Promise<void>;
}

/** Connection settings never sync, so these calls need the network and the admin role. */
export function useSftpConnection(name: SftpConnectionName): SftpConnectionResource {
  const { api } = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = ['sftpConnection', name];
  function cacheConnection(connection: SftpConnection): void {
    queryClient.setQueryData(queryKey, connection);
  }
  return {
    query: useQuery({ queryKey, queryFn: () => fetchSftpConnection(api, name) }),
    save: settings => saveSftpConnection(api, name, settings).then(cacheConnection),
    check: () => checkSftpConnection(api, name).then(cacheConnection),
    remove: () => deleteSftpConnection(api, name).then(() => cacheConnection({})),
  };
}
