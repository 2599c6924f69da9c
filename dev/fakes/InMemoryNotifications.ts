import { Emitter, type Unsubscribe } from '../../src/services/events';
import {
  selectSchedulable,
  type LocalNotification,
  type NotificationPermission,
  type Notifications,
  type ScheduledNotification,
} from '../../src/services/platform/notificationServices';

/** Records what the app asks of the system, for Jest and for the preview. */
export class InMemoryNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when the app asks for permission. */
  promptAnswer: NotificationPermission = 'granted';
  /** Every notification that was displayed, in order. */
  readonly history: LocalNotification[] = [];
  readonly visibleIds = new Set<string>();
  schedule: ScheduledNotification[] = [];
  settingsOpenCount = 0;
  readonly presses = new Emitter<string>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async display(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.history.push(notification);
      this.visibleIds.add(notification.id);
    }
  }

  async dismiss(id: string): Promise<void> {
    this.visibleIds.delete(id);
  }

  async replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void> {
    this.schedule = selectSchedulable(notifications, Date.now());
  }

  subscribeToPresses(listener: (id: string) => void): Unsubscribe {
    return this.presses.subscribe(listener);
  }
}
