import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { SigningDraft } from '../../domain/paperwork/intake';
import { useLocalQuery } from '../../queries/useLocalQuery';
import { readLocalState, writeLocalState } from '../../services/database/localState';
import type { Kiosk } from '../../services/session/kiosk';

const DRAFT_KEY = 'signingDraft';

interface StoredDraft extends Pick<Kiosk, 'clientId' | 'startedAt'> {
  draft: SigningDraft;
}

interface SigningDraftStore {
  /** The draft as it was when the kiosk opened. Later writes do not rerun it. */
  query: UseQueryResult<SigningDraft | null>;
  hasDraft: boolean;
  /** Null removes the draft. A failure is only reported, since the input is still on screen. */
  saveDraft(draft: SigningDraft | null): Promise<void>;
}

/** A draft belongs to one hand-over, so a signature never reaches another client or sitting. */
export function useSigningDraft({ clientId, startedAt }: Kiosk): SigningDraftStore {
  const { database } = useWorkspace();
  const { crashReporter } = useServices();
  const [hasDraft, setHasDraft] = useState(false);
  const query = useLocalQuery({
    key: [DRAFT_KEY, clientId, startedAt],
    topics: [],
    async read(reader) {
      const stored = await readLocalState<StoredDraft>(reader, DRAFT_KEY);
      return stored?.clientId === clientId && stored.startedAt === startedAt ? stored.draft : null;
    },
  });
  return {
    query,
    hasDraft,
    saveDraft(draft) {
      const stored: StoredDraft | null = draft && { clientId, startedAt, draft };
      setHasDraft(draft !== null);
      return database
        .transact(transaction => writeLocalState(transaction, DRAFT_KEY, stored))
        .catch(crashReporter.report);
    },
  };
}
