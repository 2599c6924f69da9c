import { expect } from '@playwright/test';
import type { InMemoryNotifications } from '../../dev/fakes/InMemoryNotifications';
import type { Device, SeededPractice } from './Device';
import { API_URL } from './environment';

type PreviewWindow = Window & { previewNotifications: InMemoryNotifications };

/** The channel of each notification that the app has displayed, in order. */
export function listNotificationChannels({ page }: Device) {
  return page.evaluate(() =>
    (window as PreviewWindow).previewNotifications.history.map(({ channel }) => channel),
  );
}

export function denyNotifications({ page }: Device) {
  return page.evaluate(() => {
    (window as PreviewWindow).previewNotifications.permission = 'denied';
  });
}

/** Files an RFC 5322 message as if it had arrived in the practice's mailbox. */
export async function receiveEmail(practice: SeededPractice, lines: string[]) {
  const response = await fetch(`${API_URL}/dev/practices/${practice.id}/emails`, {
    method: 'POST',
    body: lines.join('\r\n'),
  });
  expect(response.status).toBe(204);
}

export async function sendChat(sender: Device, text: string) {
  await sender.fill({ Message: text });
  await sender.press('Send');
}

export async function sendUrgentChat(portal: Device, text: string) {
  await portal.fill({ Message: text });
  await portal.page.getByRole('switch', { name: 'Urgent' }).click();
  await portal.press('Send as urgent');
}
