import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBaseServices } from '../../src/contexts/ServicesContext';
import type { ApiClient } from '../../src/services/api/client';
import { fetchPortalThread, type PortalThread } from '../../src/services/api/messages';
import { LiveConnection } from '../../src/services/sync/LiveConnection';

/** Covers a lost socket event. */
const POLL_INTERVAL_MS = 30_000;

export interface PortalConnection {
  api: ApiClient;
  serverUrl: string;
  token: string;
}

/** Keyed by the token, so that one client's thread is never shown to the next in this browser. */
export function buildThreadKey(token: string): string[] {
  return ['portalThread', token];
}

/** The client's newest `limit` messages, kept current through the WebSocket. */
export function usePortalThread(
  { api, serverUrl, token }: PortalConnection,
  limit: number,
): UseQueryResult<PortalThread> {
  const { transport } = useBaseServices();
  const query = useQuery({
    queryKey: [...buildThreadKey(token), limit],
    queryFn: () => fetchPortalThread(api, limit),
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey.includes(token) ? keepPreviousData(previous) : undefined,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: true,
  });
  const queryClient = useQueryClient();
  useEffect(() => {
    const filters = { queryKey: [...buildThreadKey(token), limit] };
    const connection = new LiveConnection({
      transport,
      serverUrl,
      token,
      // An invalidation alone joins a first request in flight, which can predate the commit.
      onCommit: () =>
        queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters)),
    });
    connection.open();
    return () => connection.close();
  }, [limit, queryClient, serverUrl, token, transport]);
  return query;
}

export function usePortalUnreadCount(connection: PortalConnection): number {
  return usePortalThread(connection, 1).data?.unreadCount ?? 0;
}
