import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { i18n } from '../../../locales/i18n';
import { Emitter } from '../../events';
import { TaskQueue } from '../../TaskQueue';
import {
  selectSchedulable,
  type BackgroundConnection,
  type LocalNotification,
  type NotificationChannel,
  type NotificationPermission,
  type NotificationServices,
  type Notifications,
} from '../notificationServices';

const ON_CALL_ID = 'onCall';
const SMALL_ICON = 'ic_notification';
/** The library refuses a trigger whose time has passed by the time that it is created. */
const SCHEDULING_MARGIN_MS = 5000;

/** Android fixes a channel's sound and importance at creation: a change needs a new id. */
const CHANNELS: Record<
  NotificationChannel | typeof ON_CALL_ID,
  Omit<AndroidChannel, 'id' | 'name'>
> = {
  urgent: {
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibrationPattern: [300, 800, 300, 800],
    bypassDnd: true,
  },
  messages: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  reminders: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  silent: { importance: AndroidImportance.LOW, vibration: false, lights: false },
  onCall: { importance: AndroidImportance.LOW, vibration: false, lights: false, badge: false },
};

function createChannels(): Promise<void> {
  return notifee.createChannels(
    Object.entries(CHANNELS).map(([id, channel]) => ({
      ...channel,
      id,
      name: i18n.t(`notifications.channels.${id}`),
    })),
  );
}

function convertNotification({ id, channel, title, body }: LocalNotification): Notification {
  const isUrgent = channel === 'urgent';
  const isAudible = channel !== 'silent';
  const audibleLevel = isUrgent ? 'timeSensitive' : 'active';
  return {
    id,
    title,
    body,
    android: {
      channelId: channel,
      smallIcon: SMALL_ICON,
      category: channel === 'reminders' ? AndroidCategory.REMINDER : AndroidCategory.MESSAGE,
      importance: CHANNELS[channel].importance,
      loopSound: isUrgent,
      lightUpScreen: isUrgent,
      ...(isAudible && { sound: 'default' }),
    },
    ios: {
      interruptionLevel: isAudible ? audibleLevel : 'passive',
      foregroundPresentationOptions: { banner: isAudible, sound: isAudible, list: true },
      ...(isAudible && { sound: 'default' }),
    },
  };
}

function convertPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** A tap can launch the app, which has no listener until it is unlocked, so the last one waits. */
function listenForPresses(): Notifications['subscribeToPresses'] {
  const presses = new Emitter<string>();
  let waitingId: string | null = null;
  function emitWaitingPress(): void {
    if (waitingId !== null && presses.hasListeners()) {
      const id = waitingId;
      waitingId = null;
      presses.emit(id);
    }
  }
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification?.id) {
      waitingId = detail.notification.id;
      emitWaitingPress();
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return listener => {
    // The other listeners subscribe, and the navigator becomes ready, in the same commit.
    setTimeout(emitWaitingPress, 0);
    return presses.subscribe(listener);
  };
}

function createNotifications(): Notifications {
  const scheduleQueue = new TaskQueue();
  return {
    getPermission: async () => convertPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      await createChannels();
      return convertPermission(await notifee.requestPermission());
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async display(notification) {
      await createChannels();
      await notifee.displayNotification(convertNotification(notification));
    },
    dismiss: id => notifee.cancelDisplayedNotification(id),
    replaceSchedule: notifications =>
      scheduleQueue.run(async () => {
        await createChannels();
        await notifee.cancelTriggerNotifications();
        const earliestMs = Date.now() + SCHEDULING_MARGIN_MS;
        for (const notification of selectSchedulable(notifications, Date.now())) {
          await notifee.createTriggerNotification(convertNotification(notification), {
            type: TriggerType.TIMESTAMP,
            timestamp: Math.max(Date.parse(notification.at), earliestMs),
          });
        }
      }),
    subscribeToPresses: listenForPresses(),
  };
}

function createForegroundService(): BackgroundConnection {
  const queue = new TaskQueue();
  // While this task is pending, Android keeps the JavaScript timers and the socket running.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  return {
    start: notice =>
      queue.run(async () => {
        await createChannels();
        await notifee.displayNotification({
          ...notice,
          id: ON_CALL_ID,
          android: {
            channelId: ON_CALL_ID,
            smallIcon: SMALL_ICON,
            asForegroundService: true,
            // Unlike dataSync, this type has no daily time limit.
            foregroundServiceTypes: [
              AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
            ],
          },
        });
      }),
    stop: () => queue.run(() => notifee.stopForegroundService()),
  };
}

export function createNativeNotificationServices(): NotificationServices {
  return {
    notifications: createNotifications(),
    backgroundConnection: Platform.OS === 'android' ? createForegroundService() : null,
  };
}
