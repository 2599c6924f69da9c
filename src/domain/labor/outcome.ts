/** The server applies the same rule, in `labor/outcomes.py`, to what several devices wrote. */
import { toCalendarDate } from '../dates';
import { buildOutcomePatch } from '../episodes';
import { buildUpdate, type Mutation } from '../mutations';
import { findOpenTransfer, getLaborStatus, type BirthChart } from './birthChart';

interface Options {
  timezone: string;
  /** A delivery can be recorded without a baby, so only a changed newborn withdraws one. */
  hasChangedNewborn: boolean;
}

/** Brings the episode's outcome and the labor's status in line with the births and transfers. */
export function buildOutcomeUpdates(
  { episode, labor, newborns, transfers }: BirthChart,
  { timezone, hasChangedNewborn }: Options,
): Mutation[] {
  const birthAt = newborns.find(newborn => !newborn.isAttendedElsewhere)?.birthAt ?? null;
  const transferAt = findOpenTransfer(transfers)?.decidedAt ?? null;
  const outcomeAt = transferAt ?? birthAt;
  const birthOutcome = birthAt ? 'delivered' : null;
  const patch = buildOutcomePatch(
    transferAt ? 'transferred' : birthOutcome,
    outcomeAt && toCalendarDate(outcomeAt, timezone),
  );
  const isRecordedByHand =
    episode.outcome === 'loss' ||
    episode.outcome === 'leftCare' ||
    (episode.outcome === 'delivered' && !outcomeAt && !hasChangedNewborn);
  const isOutcomeChanged =
    patch.outcome !== (episode.outcome ?? null) ||
    patch.outcomeDate !== (episode.outcomeDate ?? null);
  const mutations: Mutation[] = [];
  if (isOutcomeChanged && !isRecordedByHand) {
    const status = episode.status === 'closed' && patch.outcome ? 'closed' : patch.status;
    mutations.push(buildUpdate('episodes', episode, { ...patch, status }));
  }
  const birthStatus = birthAt ? 'born' : 'active';
  const status = transferAt ? 'transferred' : birthStatus;
  if (labor && !labor.signedOff && ![status, 'stopped'].includes(getLaborStatus(labor))) {
    mutations.push(buildUpdate('labors', labor, { status }));
  }
  return mutations;
}
