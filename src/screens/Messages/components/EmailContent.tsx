import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { ThreadEntry } from '../../../domain/messaging/thread';
import { joinParts } from '../../../services/formatting/formatter';
import { AttachmentButton } from './AttachmentButton';

interface Props {
  entry: ThreadEntry;
  clientId?: string;
  onViewAttachment?(): void;
}

/** A whole email, as text. */
export function EmailContent({ entry, clientId, onViewAttachment }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { address, subject, attachments = [] } = entry.email ?? {};
  return (
    <Column gap="md">
      <Column>
        <Text variant="bodyStrong" selectable>
          {subject || t('email.noSubject')}
        </Text>
        <Text variant="label" color="textSecondary" selectable>
          {joinParts(
            address && t(entry.isOwn ? 'email.to' : 'email.from', { address }),
            formatter.formatDateTime(entry.at),
          )}
        </Text>
      </Column>
      <Divider />
      <Text selectable>{entry.body}</Text>
      {attachments.length > 0 && (
        <Row gap="sm" wrap>
          {attachments.map((attachment, index) => (
            <AttachmentButton
              key={index}
              attachment={attachment}
              clientId={clientId}
              onView={onViewAttachment}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
