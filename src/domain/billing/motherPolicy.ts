import { buildCreate, buildUpdate, type Mutation } from '../mutations';
import type { Chart } from '../chart';
import { findCoverage } from './claimContent';
import { getCoverageId } from './types';

/** Makes a baby a dependent on the policy that covers the mother. */
export function buildMotherPolicyCopy(chart: Chart, motherChart: Chart): Mutation[] {
  const { client } = chart;
  const mother = motherChart.client;
  const policy = findCoverage(motherChart);
  const isMotherSubscriber = !policy || (policy.relationship ?? 'self') === 'self';
  const values = {
    clientId: client.id,
    groupNumber: policy?.groupNumber ?? null,
    relationship: isMotherSubscriber || policy.relationship === 'spouse' ? 'child' : 'other',
    subscriberFirstName: isMotherSubscriber ? mother.firstName : policy.subscriberFirstName,
    subscriberLastName: isMotherSubscriber ? mother.lastName : policy.subscriberLastName,
    subscriberDob: isMotherSubscriber ? mother.dob : policy.subscriberDob,
    subscriberSex: isMotherSubscriber ? mother.sex : policy.subscriberSex,
    address: (isMotherSubscriber ? null : policy.address) ?? mother.address,
  } as const;
  const coverage = findCoverage(chart);
  return [
    buildUpdate('clients', client, {
      payer: 'insurance',
      insurerName: mother.insurerName,
      memberId: mother.memberId,
    }),
    coverage
      ? buildUpdate('coverages', coverage, values)
      : buildCreate('coverages', values, getCoverageId(client.id)),
  ];
}
