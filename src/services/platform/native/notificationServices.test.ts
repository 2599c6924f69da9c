import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';
import { HOUR_MS, toInstant } from '../../../domain/dates';
import { createNativeNotificationServices } from './notificationServices';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const TEXT = { id: 'id', title: 'Title', body: 'Body' };

function getDisplayed() {
  return jest.mocked(notifee.displayNotification).mock.lastCall![0];
}

function getChannel(id: string) {
  return jest.mocked(notifee.createChannels).mock.lastCall![0].find(channel => channel.id === id);
}

afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('a silent notification has no sound on either system', async () => {
  await createNativeNotificationServices().notifications.display({ ...TEXT, channel: 'silent' });

  const { android, ios } = getDisplayed();
  expect([android?.sound, ios?.sound, getChannel('silent')?.sound]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(getChannel(android!.channelId!)?.importance).toBe(AndroidImportance.LOW);
  expect(ios?.interruptionLevel).toBe('passive');
});

test('an urgent notification sounds on a channel of its own', async () => {
  await createNativeNotificationServices().notifications.display({ ...TEXT, channel: 'urgent' });

  expect(getDisplayed()).toMatchObject({
    android: { channelId: 'urgent', loopSound: true },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });
  expect(getChannel('urgent')).toMatchObject({
    sound: 'default',
    importance: AndroidImportance.HIGH,
  });
});

test('schedules only the earliest 64 future notifications', async () => {
  const notifications = Array.from({ length: 80 }, (_, index) => ({
    ...TEXT,
    id: String(75 - index),
    channel: 'reminders' as const,
    at: toInstant(Date.now() + (75 - index) * HOUR_MS),
  }));

  await createNativeNotificationServices().notifications.replaceSchedule(notifications);

  const ids = jest.mocked(notifee.createTriggerNotification).mock.calls.map(([{ id }]) => id);
  expect(ids).toEqual(Array.from({ length: 64 }, (_, index) => String(index + 1)));
});

test('iOS has no background connection', () => {
  expect(createNativeNotificationServices().backgroundConnection).toBeNull();
});

test('the background connection on Android is a foreground service', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNativeNotificationServices().backgroundConnection?.start(TEXT);

  expect(getDisplayed().android).toMatchObject({ channelId: 'onCall', asForegroundService: true });
});

test('a tap that launched the app reaches each listener that mounts after unlocking', async () => {
  const { notifications } = createNativeNotificationServices();
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  await handleEvent({ type: EventType.PRESS, detail: { notification: { id: 'urgent' } } });

  const pressedIds = await Promise.all([
    new Promise(notifications.subscribeToPresses),
    new Promise(notifications.subscribeToPresses),
  ]);

  expect(pressedIds).toEqual(['urgent', 'urgent']);
});
