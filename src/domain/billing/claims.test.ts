import { buildChart } from '../../../dev/testing/buildChart';
import { buildClaimContent } from './claimContent';
import { buildCorrection } from './claims';
import type { BillingAccount, Claim } from './types';

const PENDING = {
  id: '01a302e5-7f00-7000-8000-f16be90b693b',
  form: 'cms1500',
  content: { frequency: 'original' },
} as Claim;

/** Drafts the correction of `drafted`, and reads it once that claim has become `current`. */
function buildCorrectionContent(drafted: Claim, current: Claim) {
  const setup = { payers: [], providers: [], users: [] };
  const account = { chart: buildChart({}), setup, claims: [current] } as unknown as BillingAccount;
  return buildClaimContent(account, buildCorrection(drafted).payload as Claim);
}

test('the correction of an unsent claim is an original', () => {
  expect(buildCorrectionContent(PENDING, PENDING).frequency).toBe('original');
});

test('the correction of a sent claim without a reply is a replacement', () => {
  const sent: Claim = { ...PENDING, status: 'submitted' };

  expect(buildCorrectionContent(sent, sent).frequency).toBe('replacement');
});

test('a correction becomes a replacement when its claim is accepted meanwhile', () => {
  const accepted: Claim = { ...PENDING, status: 'accepted', payerClaimNumber: 'P9' };

  expect(buildCorrectionContent(PENDING, accepted)).toMatchObject({
    frequency: 'replacement',
    originalClaimNumber: 'P9',
  });
});
