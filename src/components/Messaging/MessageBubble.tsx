import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useFormatter } from '../../contexts/RegionalContext';
import type { DeliveryStatus, ThreadEntry } from '../../domain/messaging/thread';
import { joinParts } from '../../services/formatting/formatter';
import { RADIUS, SHADOW, type ColorName } from '../../styles/theme';
import { Icon, type IconComponent } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const EMAIL_PREVIEW_LINES = 6;
const EMAIL_PREVIEW_LENGTH = 600;
const STATUS_STYLES: Record<DeliveryStatus, { icon: IconComponent; color: ColorName }> = {
  pending: { icon: Clock, color: 'warning' },
  delivered: { icon: Check, color: 'textSecondary' },
  sent: { icon: Check, color: 'textSecondary' },
  seen: { icon: CheckCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'danger' },
};

interface Props {
  entry: ThreadEntry;
  /** Buttons, shown inside an email and below a chat message. */
  actions?: ReactNode;
}

export function MessageBubble({ entry, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { isOwn, isUrgent, email, status } = entry;
  const isFilled = isOwn && !email && !isUrgent;
  const plainBackground = isUrgent ? 'dangerSubtle' : 'surface';
  return (
    <Column align={isOwn ? 'flex-end' : 'flex-start'} gap="xs">
      <Column
        background={isFilled ? 'primary' : plainBackground}
        paddingX="md"
        paddingY="sm"
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          isUrgent && [styles.urgentBubble, { borderColor: colors.danger }],
        ]}
      >
        {isUrgent ? <Label icon={Siren} color="danger" text={t('messaging.urgent')} /> : null}
        {email ? (
          <>
            <Label
              icon={Mail}
              color="textSecondary"
              text={t(isOwn ? 'email.to' : 'email.from', { address: email.address })}
            />
            <Text variant="bodyStrong" numberOfLines={2}>
              {email.subject || t('email.noSubject')}
            </Text>
            <Text numberOfLines={EMAIL_PREVIEW_LINES}>
              {entry.body.slice(0, EMAIL_PREVIEW_LENGTH)}
            </Text>
            {actions}
          </>
        ) : (
          <Text selectable color={isFilled ? 'onPrimary' : 'text'}>
            {entry.body}
          </Text>
        )}
      </Column>
      <Row gap="sm" paddingX="xs" justify={isOwn ? 'flex-end' : 'flex-start'} wrap>
        <Text variant="caption" color="textSecondary">
          {joinParts(
            entry.authorName,
            formatter.formatTime(entry.at),
            entry.responderName && t('messaging.responded', { name: entry.responderName }),
          )}
        </Text>
        {status && <Label {...STATUS_STYLES[status]} text={t(`messaging.statuses.${status}`)} />}
      </Row>
      {!email && actions}
    </Column>
  );
}

interface LabelProps {
  icon: IconComponent;
  color: ColorName;
  text: string;
}

function Label({ icon, color, text }: LabelProps): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={icon} color={color} size={14} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', borderRadius: 16, boxShadow: SHADOW },
  ownBubble: { borderBottomRightRadius: RADIUS.chip },
  otherBubble: { borderBottomLeftRadius: RADIUS.chip },
  urgentBubble: { borderWidth: 1 },
});
