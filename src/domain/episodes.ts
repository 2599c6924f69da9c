import type { CalendarDate } from './dates';
import type { Episode, PatchOf } from './records';

export type EpisodeOutcome = NonNullable<Episode['outcome']>;

/** The atomic status group for `outcome`. Null returns the episode to active care. */
export function buildOutcomePatch(
  outcome: EpisodeOutcome | null,
  outcomeDate: CalendarDate | null,
): PatchOf<'episodes'> {
  if (outcome === null) {
    return { status: 'active', outcome: null, outcomeDate: null };
  }
  const status = outcome === 'delivered' || outcome === 'transferred' ? outcome : 'closed';
  return { status, outcome, outcomeDate };
}
