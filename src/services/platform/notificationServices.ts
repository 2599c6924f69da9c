import type { Instant } from '../../domain/dates';
import type { Unsubscribe } from '../events';

/** iOS keeps only this many scheduled notifications for an app. */
export const MAX_SCHEDULED_NOTIFICATIONS = 64;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `silent` neither sounds nor vibrates; `urgent` sounds until it is opened or dismissed. */
export type NotificationChannel = 'urgent' | 'messages' | 'reminders' | 'silent';

/** It shows on the lock screen, so `title` and `body` must hold no name and no health data. */
export interface LocalNotification {
  /** A notification replaces the one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
}

export interface ScheduledNotification extends LocalNotification {
  at: Instant;
}

export interface Notifications {
  /** Android reports `denied` also before the first prompt, so ask whenever it is not `granted`. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  /**
   * Makes `notifications` the app's whole schedule. Those in the past are skipped, and the
   * earliest MAX_SCHEDULED_NOTIFICATIONS are kept.
   */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Calls `listener` with the id of each notification that the user taps. */
  subscribeToPresses(listener: (id: string) => void): Unsubscribe;
}

/** Keeps the app, and so its connection, running while it is not on screen. */
export interface BackgroundConnection {
  /** `title` and `body` label the ongoing notification that the system requires. */
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

export interface NotificationServices {
  notifications: Notifications;
  /** Null where the system suspends every app that leaves the screen. */
  backgroundConnection: BackgroundConnection | null;
}

export function selectSchedulable(
  notifications: readonly ScheduledNotification[],
  nowMs: number,
): ScheduledNotification[] {
  return notifications
    .filter(({ at }) => Date.parse(at) > nowMs)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
