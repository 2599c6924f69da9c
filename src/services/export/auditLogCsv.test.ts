import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { i18n } from '../../locales/i18n';
import { Formatter } from '../formatting/formatter';
import { buildAuditLogCsv } from './auditLogCsv';

test('names the writing of staff-only answers without the answers', async () => {
  const device = await createTestDevice();
  const clientId = device.server.store.save('clients', { type: 'prenatal', lastName: 'Brandt' });
  device.server.store.save('confidentialHistories', { clientId, notes: 'Call only at work' });
  await device.sync();
  const formatter = new Formatter(i18n.t, { timezone: 'America/New_York', units: 'us' });
  const request = { filter: {}, localDeviceId: 'local' };

  const file = await buildAuditLogCsv(device.database, formatter, request, jest.fn());

  const text = new TextDecoder().decode(file.bytes);
  expect(text).toContain(i18n.t('confidentialHistory.name'));
  expect(text).not.toContain('Call only at work');
});
