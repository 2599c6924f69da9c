import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../contexts/ServicesContext';
import { CLINICAL_ROLES } from '../../domain/roles';
import { useUnansweredMessages } from '../../queries/messages';
import { useHasRole } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { RADIUS, SHADOW, SPACING } from '../../styles/theme';
import { Button, IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { UNREAD_NOTIFICATION_ID, URGENT_NOTIFICATION_ID } from './MessageAlerts';

/**
 * Announces an unread urgent message over any screen, also when notifications are denied.
 * It names no client, because another client may be looking at the tablet.
 */
export function UrgentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { notifications } = useServices();
  const isClinical = useHasRole(CLINICAL_ROLES);
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const unanswered = useUnansweredMessages().filter(message => message.responseState === null);
  const alertClientId = unanswered.at(-1)?.clientId;
  const newest = unanswered.filter(({ id, isRead }) => !isRead && !hiddenIds.includes(id)).at(-1);

  useEffect(
    () =>
      notifications.subscribeToPresses(id => {
        if (id === URGENT_NOTIFICATION_ID && alertClientId) {
          navigation.navigate(ROUTES.messageThread, { clientId: alertClientId });
        } else if (id === URGENT_NOTIFICATION_ID || id === UNREAD_NOTIFICATION_ID) {
          navigation.navigate(ROUTES.tabs, { screen: ROUTES.inbox }, { pop: true });
        }
      }),
    [alertClientId, navigation, notifications],
  );

  if (!isClinical || !newest) {
    return null;
  }
  return (
    <Column align="center" paddingX="sm" style={[styles.frame, { top: insets.top + SPACING.sm }]}>
      <Row role="alert" background="danger" gap="sm" paddingY="xs" style={styles.banner}>
        <Icon icon={Siren} color="onPrimary" />
        <Text variant="bodyStrong" color="onPrimary" grow>
          {t('notifications.urgentTitle')}
        </Text>
        <Button
          label={t('messaging.open')}
          accessibilityLabel={t('messaging.openUrgent')}
          variant="onBand"
          onPress={() => navigation.navigate(ROUTES.messageThread, { clientId: newest.clientId })}
        />
        <IconButton
          icon={X}
          label={t('messaging.hideUrgent')}
          color="onPrimary"
          onPress={() => setHiddenIds([...hiddenIds, newest.id])}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  banner: {
    width: '100%',
    maxWidth: 440,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW,
  },
});
