import MailPlus from 'lucide-react-native/icons/mail-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { Column, Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { PAGE_SIZE } from '../../components/common/PagedList';
import { ScrollContent } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { Composer } from '../../components/Messaging/Composer';
import { MessageList } from '../../components/Messaging/MessageList';
import type { Chart } from '../../domain/chart';
import type { ThreadEntry } from '../../domain/messaging/thread';
import { getFullName } from '../../domain/names';
import { useAction } from '../../hooks/useAction';
import { useChatDraft } from '../../queries/chatDraft';
import { useThread } from '../../queries/messages';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { EmailComposerSheet, type EmailPrefill } from './components/EmailComposerSheet';
import { EmailSheet } from './components/EmailSheet';
import { UrgentResponseBar } from './components/UrgentResponseBar';
import { useMarkThreadRead } from './useMarkThreadRead';

/** A client's chat and email in one thread. */
export function MessagesTab({ chart: { client } }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [openEmailId, setOpenEmailId] = useState<string | null>(null);
  const [emailPrefill, setEmailPrefill] = useState<EmailPrefill | null>(null);
  const thread = useThread(client.id, limit);
  const openEmail = thread.data?.find(entry => entry.id === openEmailId);
  const name = client.preferredName || client.firstName || getFullName(client);
  const hasPortal = client.portalStatus === 'invited' || client.portalStatus === 'completed';
  useMarkThreadRead(client.id);

  function renderActions({ id, email, status }: ThreadEntry): ReactElement | null {
    if (email) {
      const count = email.attachments.length;
      return (
        <Row>
          <Button
            label={count > 0 ? t('email.readWithAttachments', { count }) : t('email.read')}
            variant="text"
            onPress={() => setOpenEmailId(id)}
          />
        </Row>
      );
    }
    return status === 'failed' ? (
      <Button
        label={t('messaging.seeSync')}
        variant="dangerText"
        onPress={() => navigation.navigate(ROUTES.tabs, { screen: ROUTES.sync }, { pop: true })}
      />
    ) : null;
  }

  return (
    <Column grow>
      <Column grow>
        <QueryState query={thread}>
          {entries =>
            entries.length > 0 ? (
              <MessageList
                entries={entries}
                onLoadEarlier={() => entries.length >= limit && setLimit(limit * 2)}
                renderActions={renderActions}
              />
            ) : (
              <ScrollContent>
                <EmptyState
                  icon={MessagesSquare}
                  title={t('messaging.emptyTitle')}
                  message={t('messaging.emptyMessage', { name })}
                />
              </ScrollContent>
            )
          }
        </QueryState>
      </Column>
      <UrgentResponseBar client={client} />
      <ChatComposer
        clientId={client.id}
        warning={hasPortal ? undefined : t('messaging.noPortal', { name })}
        onWriteEmail={() => setEmailPrefill({})}
      />
      {openEmail?.email && !emailPrefill && (
        <EmailSheet
          clientId={client.id}
          entry={{ ...openEmail, email: openEmail.email }}
          onCompose={setEmailPrefill}
          onClose={() => setOpenEmailId(null)}
        />
      )}
      {emailPrefill && (
        <EmailComposerSheet
          client={client}
          prefill={emailPrefill}
          onClose={() => {
            setEmailPrefill(null);
            setOpenEmailId(null);
          }}
        />
      )}
    </Column>
  );
}

interface ChatComposerProps {
  clientId: string;
  /** Shown once the user starts to type. */
  warning?: string;
  onWriteEmail(): void;
}

/** Holds the draft, so that a keystroke does not render the thread. */
function ChatComposer({ clientId, warning, onWriteEmail }: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const draft = useChatDraft(clientId);
  const sending = useAction(draft.send);
  return (
    <Composer
      text={draft.text}
      onChangeText={draft.setText}
      onSend={sending.run}
      leading={<IconButton icon={MailPlus} label={t('email.write')} onPress={onWriteEmail} />}
    >
      {warning !== undefined && draft.text !== '' && <Notice tone="warning" message={warning} />}
    </Composer>
  );
}
