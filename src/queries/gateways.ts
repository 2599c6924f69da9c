import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../contexts/WorkspaceContext';
import {
  checkConnection,
  deleteConnection,
  fetchConnection,
  saveConnection,
  type Connection,
} from '../services/api/gateways';

export interface ConnectionResource<Options> {
  query: UseQueryResult<Connection<Options>>;
  /** `settings` are the options with any new secrets. */
  save(settings: Options): Promise<void>;
  check(): Promise<void>;
  remove(): Promise<void>;
}

/** Connection settings never sync, so these calls need the network and the admin role. */
export function useConnection<Options>(path: string): ConnectionResource<Options> {
  const { api } = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = ['connection', path];
  function cacheConnection(connection: Connection<Options>): void {
    queryClient.setQueryData(queryKey, connection);
  }
  return {
    query: useQuery({ queryKey, queryFn: () => fetchConnection<Options>(api, path) }),
    save: settings => saveConnection(api, path, settings).then(cacheConnection),
    check: () => checkConnection<Options>(api, path).then(cacheConnection),
    remove: () => deleteConnection(api, path).then(() => cacheConnection({})),
  };
}
