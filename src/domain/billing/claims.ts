import { deriveId } from '../ids';
import { buildCommand, buildCreate, type Command, type RecordMutation } from '../mutations';
import type { JsonObject, Schemas } from '../records';
import type { ChargeValues } from './charges';
import { buildClaimContent, isWithPayer, listDiagnosisCodes } from './claimContent';
import {
  MAX_CLAIM_DIAGNOSES,
  MAX_PROFESSIONAL_LINES,
  findClaimProblems,
  mixesNormalAndComplicated,
  type ClaimProblem,
} from './claimProblems';
import type { BillingAccount, Claim, ClaimContent } from './types';

export const CLAIM_PATHS = {
  submit: '/claims/submit',
  status: '/claims/status',
  release: '/claims/release',
} as const;

type CommandBody<Name extends keyof Schemas> = Omit<Schemas[Name], 'id' | 'claimId'>;
interface CommandBodies {
  submit: CommandBody<'SubmitClaimCommand'>;
  status: CommandBody<'ClaimStatusCommand'>;
  release: CommandBody<'ClaimCommand'>;
}

export type ClaimState = NonNullable<Claim['status']> | 'pending' | 'held' | 'denied' | 'replaced';

export function buildClaimCommand<Action extends keyof CommandBodies>(
  action: Action,
  claim: Claim,
  body: CommandBodies[Action],
): Command {
  return buildCommand({
    path: CLAIM_PATHS[action],
    labelKey: `billing.commands.${action}`,
    clientId: claim.clientId,
    body: { ...body, claimId: claim.id },
  });
}

export interface QueuedCommand {
  collection: string;
  payload: JsonObject;
  createdAt: string;
}

function applyCommand(claim: Claim, { collection, payload, createdAt }: QueuedCommand): Claim {
  if (collection === CLAIM_PATHS.submit) {
    const { content, isManual } = payload as CommandBodies['submit'];
    const delivery = isManual ? ({ status: 'submitted', delivery: 'manual' } as const) : {};
    const chargeIds = content.lines.map(line => line.chargeId);
    return claim.content
      ? claim
      : { ...claim, content, chargeIds, submittedAt: createdAt, delivery: 'queued', ...delivery };
  }
  if (collection === CLAIM_PATHS.release) {
    return { ...claim, delivery: 'queued' };
  }
  const { status, isDenied, responseText, payerClaimNumber } = payload as CommandBodies['status'];
  return {
    ...claim,
    status,
    isDenied,
    responseText,
    payerClaimNumber: payerClaimNumber ?? claim.payerClaimNumber,
  };
}

/** The claims as they will be once the server has the pending `commands`, given oldest first. */
export function applyQueuedCommands(
  claims: readonly Claim[],
  commands: readonly QueuedCommand[],
): Claim[] {
  const updatedClaims = claims.map(claim =>
    commands
      .filter(command => command.payload.claimId === claim.id)
      .reduce(
        (current, command): Claim => ({ ...applyCommand(current, command), syncState: 'pending' }),
        claim,
      ),
  );
  const replacedIds = updatedClaims.map(claim => claim.content && claim.replacesClaimId);
  return updatedClaims.map(claim =>
    replacedIds.includes(claim.id) ? { ...claim, isReplaced: true } : claim,
  );
}

export function getClaimState(claim: Claim): ClaimState {
  const status = claim.status ?? 'draft';
  if (claim.isReplaced) {
    return 'replaced';
  }
  if (status === 'draft' && claim.content) {
    return claim.delivery === 'held' ? 'held' : 'pending';
  }
  return status === 'rejected' && claim.isDenied ? 'denied' : status;
}

/** A submitted claim holds its charges until a correction replaces it or cancels it. */
function isLiveClaim({ content, isReplaced, status }: Claim): boolean {
  return (
    Boolean(content) && !isReplaced && (content?.frequency !== 'void' || status === 'rejected')
  );
}

/** The live or draft claim that has the charge; a draft when both do. */
export function findChargeClaim(claims: readonly Claim[], chargeId: string): Claim | undefined {
  const matches = claims.filter(claim => claim.chargeIds?.includes(chargeId));
  return matches.find(claim => !claim.content) ?? matches.find(isLiveClaim);
}

export function getClaimContent(account: BillingAccount, claim: Claim): ClaimContent {
  return claim.content ?? buildClaimContent(account, claim);
}

/** The content's problems, and those that depend on other records. */
export function findSubmissionProblems(
  account: BillingAccount,
  claim: Claim,
  content: ClaimContent,
  isManual: boolean,
): ClaimProblem[] {
  const claimedIds = account.claims
    .filter(other => isLiveClaim(other) && other.id !== claim.replacesClaimId)
    .flatMap(other => other.chargeIds ?? []);
  const interchangeFields = isManual ? [] : (['senderId', 'receiverId'] as const);
  return [
    ...findClaimProblems(content),
    ...content.lines.flatMap(({ chargeId }, index): ClaimProblem[] =>
      claimedIds.includes(chargeId) ? [{ field: `lines.${index}.chargeId`, cause: 'claimed' }] : [],
    ),
    ...interchangeFields
      .filter(field => !account.setup.profile?.[field])
      .map((field): ClaimProblem => ({ field: `interchange.${field}`, cause: 'missing' })),
  ];
}

export type PlannedCharge = ChargeValues & { id: string };

/**
 * Groups charges, given oldest first, into as few claims as a payer takes: facility charges go on
 * a UB-04, and a new claim starts at another pregnancy or place, at a limit, or where codes would
 * contradict each other.
 */
export function planClaims(
  charges: readonly PlannedCharge[],
): { form: Claim['form']; charges: PlannedCharge[] }[] {
  const plans: ReturnType<typeof planClaims> = [];
  for (const charge of charges) {
    const form = charge.revenueCode ? 'ub04' : 'cms1500';
    const plan = plans.filter(candidate => candidate.form === form).at(-1);
    const codes = listDiagnosisCodes([...(plan?.charges ?? []), charge]);
    if (
      plan &&
      plan.charges.length < MAX_PROFESSIONAL_LINES &&
      (plan.charges[0].episodeId ?? null) === (charge.episodeId ?? null) &&
      plan.charges[0].placeOfService === charge.placeOfService &&
      codes.length <= MAX_CLAIM_DIAGNOSES &&
      !mixesNormalAndComplicated(codes)
    ) {
      plan.charges.push(charge);
    } else {
      plans.push({ form, charges: [charge] });
    }
  }
  return plans;
}

/** Derived, so that two devices that correct one claim write one correction. */
export function getCorrectionId(claimId: string): string {
  return deriveId(claimId, 'correction');
}

/** A claim that has gone out is replaced by number; one that was returned is sent as it was. */
export function buildCorrection(claim: Claim): RecordMutation {
  const { clientId, form, chargeIds, note, admissionHour, dischargeHour, dischargeStatus } = claim;
  const frequency = claim.content?.frequency ?? 'original';
  // An unsent original can go out while it is being corrected, so its correction's type stays open.
  const isUndecided = frequency === 'original' && (claim.status ?? 'draft') === 'draft';
  const ownFrequency = isUndecided ? null : frequency;
  return buildCreate(
    'claims',
    {
      ...{ clientId, form, chargeIds, note, admissionHour, dischargeHour, dischargeStatus },
      replacesClaimId: claim.id,
      frequency: isWithPayer(claim) ? 'replacement' : ownFrequency,
      originalClaimNumber: isWithPayer(claim)
        ? claim.payerClaimNumber
        : claim.content?.originalClaimNumber,
    },
    getCorrectionId(claim.id),
  );
}
