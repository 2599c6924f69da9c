import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shows `message`, with the way to allow notifications, while they are denied. */
export function NotificationPermissionNotice({
  message,
}: {
  message: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const allow = useAction(async () => {
    if ((await requestPermission()) !== 'granted') {
      await notifications.openSettings();
    }
  });
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={message}
      action={<Button label={t('notifications.turnOn')} variant="text" onPress={allow.run} />}
    />
  );
}
