import { defineFields, type RecordRule } from '../fields/definition';
import { isValidHost } from '../gateways/sftpForm';
import type { PathValues } from '../paths';

/** The server keeps a stored password only while these are unchanged. */
const PEER_PATHS = ['host', 'port', 'username'];

export const MAILBOX_DEFAULTS: PathValues = { port: 993, security: 'tls', mailbox: 'INBOX' };

export const MAILBOX_FIELDS = defineFields('mailbox.fields', {
  host: { type: 'url', isRequired: true },
  port: { type: 'number', min: 1, max: 65535, isInteger: true, isRequired: true },
  security: { type: 'choice', options: ['tls', 'startTls'], isRequired: true },
  username: { type: 'url', isRequired: true },
  password: { type: 'password' },
  address: { type: 'email' },
  mailbox: { type: 'url', isRequired: true },
});

/** `stored` is the saved connection, if any. */
export function createMailboxRule(stored: PathValues | null): RecordRule {
  return values => {
    const keepsPassword =
      stored !== null && PEER_PATHS.every(path => values[path] === stored[path]);
    const lacksAddress =
      !values.address && typeof values.username === 'string' && !values.username.includes('@');
    return {
      ...(!isValidHost(values.host) && { host: { messageKey: 'mailbox.problems.host' } }),
      ...(!keepsPassword &&
        !values.password && { password: { messageKey: 'validation.required' } }),
      ...(lacksAddress && { address: { messageKey: 'mailbox.problems.address' } }),
    };
  };
}
