import type { NotificationServices } from '../../src/services/platform/notificationServices';

export function createInMemoryNotificationServices(): NotificationServices {
  return {};
}
