import type { NotificationServices } from '../../src/services/platform/notificationServices';

export function createPreviewNotificationServices(): NotificationServices {
  return {};
}
