import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import type { Client } from '../../domain/records';
import { useOutstandingCount } from '../../queries/paperwork';

export function UnsignedBadge({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const total = useOutstandingCount(client);
  return total > 0 ? <Chip label={t('documents.unsigned', { total })} tone="warning" /> : null;
}
