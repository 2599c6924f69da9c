import { getFullName } from '../../domain/names';
import type { Client } from '../../domain/records';
import { joinParts, type Formatter } from '../formatting/formatter';

/** The name and birth date that identify every page of a client's document. */
export function describeSubject(
  formatter: Formatter,
  client: Pick<Client, 'firstName' | 'lastName' | 'dob'>,
): string {
  const { t } = formatter;
  return joinParts(
    getFullName(client),
    client.dob
      ? t('pdf.born', { date: formatter.formatDate(client.dob) })
      : t('pdf.birthDateUnknown'),
  );
}
