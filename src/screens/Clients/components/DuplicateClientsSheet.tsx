import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { getFullName } from '../../../domain/names';
import type { Client } from '../../../domain/records';
import { joinParts } from '../../../services/formatting/formatter';

interface Props {
  duplicates: readonly Client[];
  onOpenChart(clientId: string): void;
  onAddAnyway(): void;
  onClose(): void;
}

export function DuplicateClientsSheet({
  duplicates,
  onOpenChart,
  onAddAnyway,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Sheet
      title={t('client.duplicateTitle')}
      onClose={onClose}
      footer={<Button label={t('client.addAnyway')} variant="secondary" onPress={onAddAnyway} />}
    >
      <Text color="textSecondary">
        {t('client.duplicateMessage', { count: duplicates.length })}
      </Text>
      <DividedList>
        {duplicates.map(client => (
          <ListRow
            key={client.id}
            leading={<Avatar name={getFullName(client)} />}
            title={getFullName(client)}
            subtitle={joinParts(
              client.dob && t('client.born', { date: formatter.formatDate(client.dob) }),
              client.phone,
              client.isInactive && t('clients.filters.inactive'),
            )}
            onPress={() => onOpenChart(client.id)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
