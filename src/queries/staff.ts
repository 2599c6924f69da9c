import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../contexts/WorkspaceContext';
import type { Schemas } from '../domain/records';
import type { ApiClient } from '../services/api/client';
import {
  fetchDevices,
  fetchInvitations,
  fetchMailQueue,
  type Invitation,
  type StaffDevice,
} from '../services/api/staff';
import { useAppSelector } from '../shared/redux/store';
import { selectIsOffline } from '../shared/redux/syncSlice';

const ADMINISTRATION_KEY = 'administration';
const SENDING_POLL_INTERVAL_MS = 2000;

/** Account administration is read from the server. A reconnect changes the key and refetches. */
function useAdministrationKey(name: string): unknown[] {
  return [ADMINISTRATION_KEY, name, useAppSelector(selectIsOffline)];
}

export function useInvitations(): UseQueryResult<Invitation[]> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: useAdministrationKey('invitations'),
    queryFn: () => fetchInvitations(api),
    // An accepted invitation arrives as a change to `users`.
    meta: { topics: ['users'] },
    refetchInterval: ({ state }) =>
      state.data?.some(({ mailStatus }) => mailStatus === 'queued') && SENDING_POLL_INTERVAL_MS,
  });
}

export function useStaffDevices(): UseQueryResult<StaffDevice[]> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: useAdministrationKey('devices'),
    queryFn: () => fetchDevices(api),
    meta: { topics: ['devices'] },
  });
}

export function useMailQueue(): UseQueryResult<Schemas['MailQueueSummary']> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: useAdministrationKey('mailQueue'),
    queryFn: () => fetchMailQueue(api),
  });
}

/** Returns a function that sends a request, then refreshes the server lists and synced records. */
export function useAdministration(): (send: (api: ApiClient) => Promise<void>) => Promise<void> {
  const { api, scheduler } = useWorkspace();
  const queryClient = useQueryClient();
  return async send => {
    await send(api);
    scheduler.requestSync();
    await queryClient.invalidateQueries({ queryKey: [ADMINISTRATION_KEY] });
  };
}
