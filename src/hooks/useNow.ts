import { useEffect, useState } from 'react';
import { useRegionalSettings } from '../contexts/RegionalContext';
import { useBaseServices } from '../contexts/ServicesContext';
import {
  MINUTE_MS,
  toCalendarDate,
  toInstant,
  type CalendarDate,
  type Instant,
} from '../domain/dates';

/** The current time, refreshed every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): Instant {
  const { clock } = useBaseServices();
  const [now, setNow] = useState(() => toInstant(clock.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(toInstant(clock.now())), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}

/** Today's date in the practice's time zone. */
export function useToday(): CalendarDate {
  return toCalendarDate(useNow(), useRegionalSettings().timezone);
}
