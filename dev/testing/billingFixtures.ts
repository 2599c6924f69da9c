import { getBillingProfileId, getBillingProviderId } from '../../src/domain/billing/types';
import { readBillingAccount } from '../../src/services/database/billingQueries';
import { FakeApi } from '../fakes/FakeApi';
import { buildTestContent } from './claimContent';
import { createTestDevice } from './createTestDevice';

export const TIMEZONE = 'America/New_York';

/** A practice that is set up for claims, with one insured client whose pregnancy is due 2026-10-08. */
export function createBillingApi(clientValues: object = {}) {
  const api = new FakeApi();
  const { store } = api;
  const { practice, payer, patient, lines } = buildTestContent();
  const { name: legalName, ...identifiers } = practice;
  const userId = api.owner.id;
  const profile = { ...identifiers, legalName, senderId: 'SENDER', receiverId: 'RECEIVER' };
  store.save('billingProfiles', profile, getBillingProfileId(api.practiceId));
  store.save('billingProviders', { ...lines[0].provider, userId }, getBillingProviderId(userId));
  const payerId = store.save('payers', payer);
  const fee = { description: 'Prenatal care', code: '99213', amountCents: 16500 };
  const feeId = store.save('fees', { ...fee, kind: 'service', defaultFor: ['prenatal'] });
  const clientId = store.save('clients', {
    ...patient,
    ...{ type: 'prenatal', payer: 'insurance', insurerName: payer.name, memberId: 'ABC123' },
    ...clientValues,
  });
  const dating = { lmp: '2026-01-01', edd: '2026-10-08' };
  const episodeId = store.save('episodes', { clientId, status: 'active', ...dating });

  return {
    ...{ api, clientId, episodeId, feeId, payerId },
    /** Saves a record of the client's pregnancy. */
    save: (collection: Parameters<typeof store.save>[0], values: object) =>
      store.save(collection, { clientId, episodeId, ...values }),
    saveVisit: (date = '2026-09-10', values: object = {}) =>
      store.save('visits', {
        ...{ clientId, episodeId, kind: 'prenatal', date: `${date}T15:00:00.000Z` },
        ...{ createdBy: userId, ...values },
      }),
    async openDevice() {
      const device = await createTestDevice(api);
      await device.sync();
      return {
        ...device,
        readAccount: async (id = clientId) => (await readBillingAccount(device.database, id))!,
      };
    },
  };
}
