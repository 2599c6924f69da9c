import { formatInstant, type Instant } from '../dates';

export interface QuietHours {
  timezone: string;
  /** `HH:mm` on the practice's clock. */
  quietStart?: string | null;
  quietEnd?: string | null;
}

/**
 * Compares wall-clock times, so the period follows daylight saving. It includes its start,
 * excludes its end, and crosses midnight when it ends before it starts.
 */
export function isInQuietHours(
  instant: Instant,
  { timezone, quietStart, quietEnd }: QuietHours,
): boolean {
  if (!quietStart || !quietEnd) {
    return false;
  }
  const time = formatInstant(instant, timezone, 'HH:mm');
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}
