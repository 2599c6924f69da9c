import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { MINUTE_MS, toInstant } from '../../domain/dates';
import { isInQuietHours } from '../../domain/messaging/quietHours';
import { CLINICAL_ROLES, PROVIDER_ROLES } from '../../domain/roles';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUnansweredMessages, useUnreadMessageIds } from '../../queries/messages';
import { useOnCall } from '../../queries/onCall';
import { useHasRole, usePractice } from '../../queries/practice';

export const URGENT_NOTIFICATION_ID = 'messages:urgent';
export const UNREAD_NOTIFICATION_ID = 'messages:unread';
const URGENT_REPEAT_MS = MINUTE_MS;

/** Turns incoming messages into notifications, also behind the lock screen and the kiosk. */
export function MessageAlerts(): null {
  const { crashReporter } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  useEffect(() => {
    requestPermission().catch(crashReporter.report);
  }, [crashReporter, requestPermission]);

  const isEnabled = useHasRole(CLINICAL_ROLES) && permission === 'granted';
  useUrgentAlert(isEnabled);
  useUnreadAlert(isEnabled);
  useOnCallConnection();
  return null;
}

function useUrgentAlert(isEnabled: boolean): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  // Only a provider can respond, so only a provider's device repeats the alert.
  const isRepeated = useHasRole(PROVIDER_ROLES);
  const newestId = useUnansweredMessages()
    .filter(message => message.responseState === null)
    .at(-1)?.id;

  useEffect(() => {
    if (!isEnabled || newestId === undefined) {
      notifications.dismiss(URGENT_NOTIFICATION_ID).catch(crashReporter.report);
      return undefined;
    }
    function displayAlert(): void {
      notifications
        .display({
          id: URGENT_NOTIFICATION_ID,
          channel: 'urgent',
          title: t('notifications.urgentTitle'),
          body: t('notifications.urgentBody'),
        })
        .catch(crashReporter.report);
    }
    displayAlert();
    const timer = isRepeated ? setInterval(displayAlert, URGENT_REPEAT_MS) : undefined;
    return () => clearInterval(timer);
  }, [crashReporter, isEnabled, isRepeated, newestId, notifications, t]);
}

function useUnreadAlert(isEnabled: boolean): void {
  const { t } = useTranslation();
  const { notifications, clock, crashReporter } = useServices();
  const practice = usePractice();
  const unreadIds = useUnreadMessageIds();
  const knownIds = useRef<Set<string>>(null);

  const displayAlert = useEffectEvent((count: number) => {
    if (isEnabled) {
      notifications
        .display({
          id: UNREAD_NOTIFICATION_ID,
          channel: isInQuietHours(toInstant(clock.now()), practice) ? 'silent' : 'messages',
          title: t('notifications.unreadTitle', { count }),
          body: t('notifications.unreadBody'),
        })
        .catch(crashReporter.report);
    }
  });

  useEffect(() => {
    if (!unreadIds) {
      return;
    }
    // What was already unread at launch is not announced again.
    const previousIds = knownIds.current ?? new Set(unreadIds);
    knownIds.current = new Set(unreadIds);
    if (unreadIds.length === 0) {
      notifications.dismiss(UNREAD_NOTIFICATION_ID).catch(crashReporter.report);
    } else if (unreadIds.some(id => !previousIds.has(id))) {
      displayAlert(unreadIds.length);
    }
  }, [crashReporter, notifications, unreadIds]);
}

function useOnCallConnection(): void {
  const { t } = useTranslation();
  const { backgroundConnection, crashReporter } = useServices();
  const { isOnCall } = useOnCall();
  // Without a background connection, the app stays connected only while it is on screen.
  useKeepAwake(isOnCall && !backgroundConnection);
  useEffect(() => {
    if (!isOnCall || !backgroundConnection) {
      return undefined;
    }
    backgroundConnection
      .start({ title: t('onCall.title'), body: t('onCall.notification') })
      .catch(crashReporter.report);
    return () => {
      backgroundConnection.stop().catch(crashReporter.report);
    };
  }, [backgroundConnection, crashReporter, isOnCall, t]);
}
