import type {
  BackgroundConnection,
  NotificationServices,
} from '../../src/services/platform/notificationServices';
import { InMemoryNotifications } from './InMemoryNotifications';

export class InMemoryBackgroundConnection implements BackgroundConnection {
  isRunning = false;

  async start(): Promise<void> {
    this.isRunning = true;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
  }
}

export function createInMemoryNotificationServices(): NotificationServices {
  return {
    notifications: new InMemoryNotifications(),
    backgroundConnection: new InMemoryBackgroundConnection(),
  };
}
