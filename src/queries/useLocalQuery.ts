import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useWorkspace } from '../contexts/WorkspaceContext';
import type { Database } from '../services/database/Database';
import type { Unsubscribe } from '../services/events';

interface LocalQueryOptions<Data> {
  key: readonly unknown[];
  /** The collections and tables that `read` depends on. A commit to one of them reruns it. */
  topics: readonly string[];
  read(database: Database): Promise<Data>;
  /** Keeps the last result on screen while a new key loads. Never use it across clients. */
  keepsPreviousData?: boolean;
  /** Stops rerunning on commits, as for a screen that is out of view. It catches up on resuming. */
  isPaused?: boolean;
  /** Keeps the result current without rendering the caller, which shows it at its next render. */
  skipsRendering?: boolean;
}

/** A live query on the local database. */
export function useLocalQuery<Data>({
  key,
  topics,
  read,
  keepsPreviousData,
  isPaused,
  skipsRendering,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useWorkspace();
  return useQuery({
    queryKey: key,
    queryFn: () => read(database),
    meta: { topics },
    staleTime: Infinity,
    enabled: !isPaused,
    notifyOnChangeProps: skipsRendering ? [] : undefined,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function subscribeQueriesToChanges(
  database: Database,
  queryClient: QueryClient,
): Unsubscribe {
  return database.changes.subscribe(changedTopics => {
    // Reads run one at a time. The newest queries go first, since theirs is the screen in front.
    for (const query of [...queryClient.getQueryCache().getAll()].reverse()) {
      if (((query.meta?.topics ?? []) as string[]).some(topic => changedTopics.has(topic))) {
        const filters = { queryKey: query.queryKey, exact: true };
        // An invalidation alone joins a first read that is in flight, which can predate the commit.
        queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
      }
    }
  });
}
