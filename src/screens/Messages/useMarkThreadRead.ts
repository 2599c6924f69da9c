import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { CoveredContext } from '../../contexts/CoveredContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { buildUpdate } from '../../domain/mutations';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useCanWrite } from '../../queries/practice';
import { useRecords } from '../../queries/records';

/**
 * Marks the client's messages read while her thread is really on screen. An admin's visit does not
 * count, because it would hide a message from the midwives.
 */
export function useMarkThreadRead(clientId: string): void {
  const { write } = useWorkspace();
  const { crashReporter } = useServices();
  const isFocused = useIsFocused();
  const isCovered = useContext(CoveredContext);
  const isAppActive = useIsAppActive();
  const isReading = useCanWrite('messages') && isFocused && isAppActive && !isCovered;
  const { data: messages, isFetching } = useRecords('messages', {
    clientId,
    statuses: ['unread', 'unanswered'],
  });

  useEffect(() => {
    const unread = isReading && !isFetching ? messages?.filter(message => !message.isRead) : [];
    if (unread?.length) {
      write(unread.map(message => buildUpdate('messages', message, { isRead: true }))).catch(
        crashReporter.report,
      );
    }
  }, [crashReporter, isFetching, isReading, messages, write]);
}
