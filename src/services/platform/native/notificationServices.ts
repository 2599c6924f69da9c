import type { NotificationServices } from '../notificationServices';

export function createNativeNotificationServices(): NotificationServices {
  return {};
}
