import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { toInstant } from '../../domain/dates';
import type { Client } from '../../domain/records';
import { useMembership } from '../../queries/practice';
import { joinParts } from '../../services/formatting/formatter';
import { describeSubject } from '../../services/pdf/describeSubject';
import type { DocumentOptions } from '../../services/pdf/DocumentWriter';

/** Returns a function that gives a client's document the practice's page header and footer. */
export function useDocumentOptions(): (title: string, client: Client) => DocumentOptions {
  const formatter = useFormatter();
  const { clock } = useServices();
  const { practice, user } = useMembership();
  const { t } = formatter;
  return (title, client) => ({
    t,
    title,
    subject: describeSubject(formatter, client),
    footer: joinParts(
      practice.name,
      practice.onCallPhone && t('pdf.onCall', { phone: practice.onCallPhone }),
      t('pdf.preparedBy', {
        name: user.name,
        time: formatter.formatDateTime(toInstant(clock.now())),
      }),
      t('pdf.confidential'),
    ),
  });
}
