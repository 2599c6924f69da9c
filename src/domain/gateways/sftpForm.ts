import { defineFields, type FormSection, type RecordRule } from '../fields/definition';
import type { PathValues } from '../paths';
import type { Schemas } from '../records';

const LABELS = 'gateway.fields';
const HOST_PATTERN = /^[A-Za-z0-9._:-]+$/;
const FINGERPRINT_PATTERN = /^SHA256:[A-Za-z0-9+/]{43}$/;
/** The server keeps a stored secret only while these are unchanged. */
const PEER_PATHS = ['host', 'port', 'username', 'hostKeyFingerprint'];

export const SFTP_DEFAULTS: PathValues = { port: 22 };

export const SFTP_SERVER_SECTION: FormSection = {
  fields: defineFields(LABELS, {
    host: { type: 'url', isRequired: true },
    port: { type: 'number', min: 1, max: 65535, isInteger: true, isRequired: true },
    hostKeyFingerprint: { type: 'url', isRequired: true, width: 'full' },
  }),
};

export function buildSftpSections(hasUploads: boolean): FormSection[] {
  return [
    SFTP_SERVER_SECTION,
    {
      titleKey: 'gateway.signIn',
      fields: defineFields(LABELS, {
        username: { type: 'url', isRequired: true },
        password: { type: 'password' },
        privateKey: { type: 'multiline', maxLength: 20_000 },
      }),
    },
    {
      titleKey: 'gateway.directories',
      fields: defineFields(LABELS, {
        inboundDirectory: { type: 'url', isRequired: true },
        outboundDirectory: { type: 'url', isRequired: true, isVisible: () => hasUploads },
        archiveDirectory: { type: 'url' },
      }),
    },
  ];
}

export function isValidHost(host: unknown): host is string {
  return typeof host === 'string' && HOST_PATTERN.test(host);
}

/** `stored` is the saved connection, if any. */
export function createSftpRule(stored: PathValues | null): RecordRule {
  return values => {
    const problems: ReturnType<RecordRule> = {};
    const keepsSecret = stored !== null && PEER_PATHS.every(path => values[path] === stored[path]);
    if (!isValidHost(values.host)) {
      problems.host = { messageKey: 'gateway.problems.host' };
    }
    if (!FINGERPRINT_PATTERN.test(String(values.hostKeyFingerprint))) {
      problems.hostKeyFingerprint = { messageKey: 'gateway.problems.fingerprint' };
    }
    if (!keepsSecret && !values.password && !values.privateKey) {
      problems.password = { messageKey: 'gateway.problems.secret' };
    }
    return problems;
  };
}

/** `values` have passed the form's validation. */
export function toSftpSettings(values: PathValues): Schemas['SftpSettings'] {
  return values as Schemas['SftpSettings'];
}
