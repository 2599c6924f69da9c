import { buildCreate, type Mutation } from '../mutations';
import { buildServiceCharge, deriveChargeId, type ChargeValues } from './charges';
import { findChargeClaim, planClaims } from './claims';
import { listPostedCharges, listUnchargedServices } from './services';
import type { BillingAccount, Charge } from './types';

export interface BillableItem {
  /** The id that the charge has or will have. */
  id: string;
  values: ChargeValues;
  isPosted: boolean;
}

/** The insurer's charges that no draft or live claim holds. */
function listUnclaimedCharges({ chart, claims }: BillingAccount): Charge[] {
  return listPostedCharges(chart).filter(
    charge => charge.party === 'insurer' && !findChargeClaim(claims, charge.id),
  );
}

/** What can be billed now, oldest first, and the number of services that a package covers. */
export function listBillableItems(
  account: BillingAccount,
  timezone: string,
): { items: BillableItem[]; coveredCount: number } {
  const { unbilled, covered } = listUnchargedServices(account, timezone);
  const items = [
    ...listUnclaimedCharges(account).map(charge => ({
      id: charge.id,
      values: charge,
      isPosted: true,
    })),
    ...unbilled.map(service => ({
      id: deriveChargeId(account, service),
      values: buildServiceCharge(account, service),
      isPosted: false,
    })),
  ];
  const getTime = ({ values }: { values: ChargeValues }): number =>
    Date.parse(values.serviceDate ?? '') || 0;
  return {
    items: items.sort((first, second) => getTime(first) - getTime(second)),
    coveredCount: covered.length,
  };
}

/** Posts the items' charges, and drafts claims for those that are billed to the insurer. */
export function planBilling(
  clientId: string,
  items: readonly BillableItem[],
): { mutations: Mutation[]; claimIds: string[] } {
  const charges = items
    .filter(item => !item.isPosted)
    .map(item => buildCreate('charges', item.values, item.id));
  const claims = planClaims(
    items
      .filter(item => item.values.party === 'insurer')
      .map(({ id, values }) => ({ ...values, id })),
  ).map(plan =>
    buildCreate('claims', {
      clientId,
      form: plan.form,
      frequency: 'original',
      chargeIds: plan.charges.map(({ id }) => id),
    }),
  );
  return { mutations: [...charges, ...claims], claimIds: claims.map(claim => claim.recordId) };
}
