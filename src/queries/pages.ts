import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { fetchPageStatus, sendTestPage, type PageStatus } from '../services/api/messages';

const POLL_INTERVAL_MS = 1000;

/** Sends a test page and follows it until the mail server has accepted or refused it. */
export function useTestPage(): { page: PageStatus | undefined; sendPage(): Promise<void> } {
  const { api } = useWorkspace();
  const [queuedPage, setQueuedPage] = useState<PageStatus>();
  const query = useQuery({
    queryKey: ['testPage', queuedPage?.id],
    queryFn: queuedPage ? () => fetchPageStatus(api, queuedPage.id) : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'queued') === 'queued' && POLL_INTERVAL_MS,
  });
  return { page: query.data ?? queuedPage, sendPage: () => sendTestPage(api).then(setQueuedPage) };
}
