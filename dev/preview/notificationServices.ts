import type { NotificationServices } from '../../src/services/platform/notificationServices';
import { InMemoryNotifications } from '../fakes/InMemoryNotifications';

declare global {
  interface Window {
    /** Lets a test, or the browser's console, inspect notifications and deny the permission. */
    previewNotifications: InMemoryNotifications;
  }
}

export function createPreviewNotificationServices(): NotificationServices {
  window.previewNotifications = new InMemoryNotifications();
  return { notifications: window.previewNotifications, backgroundConnection: null };
}
