import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import type { ThreadEntry } from '../../src/domain/messaging/thread';
import { ApiError } from '../../src/services/api/client';
import { sendPortalMessage, type PortalMessageRequest } from '../../src/services/api/messages';
import { buildThreadKey, type PortalConnection } from './usePortalThread';

const RETRY_DELAY_MS = 3000;

interface OutgoingMessages {
  /** What was sent from this page, newest first, whether or not the thread has it yet. */
  entries: ThreadEntry[];
  send(body: string, urgent: boolean): void;
}

/** Sends in order and retries while offline. In memory, as browser storage gets no health data. */
export function useOutgoingMessages({ api, token }: PortalConnection): OutgoingMessages {
  const queryClient = useQueryClient();
  const mutationKey = ['portalMessage', token];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: token },
    mutationFn: (message: PortalMessageRequest) => sendPortalMessage(api, message),
    retry: (_, error) => error instanceof ApiError && error.isTransient,
    retryDelay: RETRY_DELAY_MS,
    onMutate() {
      const askBeforeLeaving = (event: BeforeUnloadEvent): void => event.preventDefault();
      window.addEventListener('beforeunload', askBeforeLeaving);
      return { askBeforeLeaving };
    },
    onSettled(_data, _error, _message, result) {
      if (result) {
        window.removeEventListener('beforeunload', result.askBeforeLeaving);
      }
      queryClient.invalidateQueries({ queryKey: buildThreadKey(token) });
    },
    gcTime: Infinity,
  });
  const entries = useMutationState({
    filters: { mutationKey },
    select({ state }): ThreadEntry {
      const { id, body, urgent } = state.variables as PortalMessageRequest;
      const settledStatus = state.status === 'error' ? 'failed' : 'delivered';
      return {
        id,
        isOwn: true,
        at: toInstant(state.submittedAt),
        body,
        isUrgent: urgent,
        status: state.status === 'pending' ? 'pending' : settledStatus,
      };
    },
  });
  return {
    entries: [...entries].reverse(),
    send: (body, urgent) => mutate({ id: createId(), body, urgent }),
  };
}
