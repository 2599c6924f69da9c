import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { buildSendChat } from '../domain/messaging/commands';
import { writeLocalState } from '../services/database/localState';
import { useLocalState } from './records';

interface ChatDraft {
  text: string;
  setText(text: string): void;
  /** Queues the text and clears the draft in one transaction. */
  send(): Promise<void>;
}

/** The user's unsent text for one client, which survives navigation, the lock and a crash. */
export function useChatDraft(clientId: string): ChatDraft {
  const { database, profile, write } = useWorkspace();
  const { crashReporter } = useServices();
  const key = `chatDraft:${profile.userId}:${clientId}`;
  const storedText = useLocalState<string>(key).data;
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? storedText ?? '';
  return {
    text,
    setText(value) {
      setTypedText(value);
      database
        .transact(transaction => writeLocalState(transaction, key, value))
        .catch(crashReporter.report);
    },
    async send() {
      await write([buildSendChat(clientId, text.trim())], transaction =>
        writeLocalState(transaction, key, ''),
      );
      setTypedText('');
    },
  };
}
