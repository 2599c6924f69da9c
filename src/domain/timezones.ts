import moment from 'moment-timezone';
import { normalizeText } from './search';

const US_TIMEZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** The IANA names whose region or city contains `query`; the US zones for an empty query. */
export function searchTimezones(query: string): string[] {
  const term = normalizeText(query);
  if (term === '') {
    return US_TIMEZONES;
  }
  return moment.tz
    .names()
    .filter(name => name.includes('/') && !name.startsWith('Etc/'))
    .filter(name => normalizeText(name.replace(/[_/]/g, ' ')).includes(term));
}
