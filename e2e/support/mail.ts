import { expect } from '@playwright/test';
import { API_URL } from './environment';

export interface SinkMessage {
  recipient: string;
  subject: string;
  body: string;
  /** The URLs in `body`, in order. */
  links: string[];
  headers: Record<string, string>;
  /** Each `url` is relative to `API_URL`. */
  attachments: { filename: string; url: string }[];
}

/** The mail that the sink has received for `recipient`, newest first. */
export async function listMail(recipient: string): Promise<SinkMessage[]> {
  const response = await fetch(
    `${API_URL}/dev/mail/messages?${new URLSearchParams({ recipient })}`,
  );
  return response.json();
}

/** Waits for a mail to `recipient` whose subject matches, and returns the newest. */
export async function waitForMail(recipient: string, subject = /.*/): Promise<SinkMessage> {
  const findMail = async () => (await listMail(recipient)).find(mail => subject.test(mail.subject));
  await expect.poll(findMail, { message: `mail to ${recipient}` }).toBeDefined();
  return (await findMail())!;
}
