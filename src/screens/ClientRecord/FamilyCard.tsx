import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { useFormatter } from '../../contexts/RegionalContext';
import { getFullName } from '../../domain/names';
import type { Client } from '../../domain/records';
import { useRecord, useRecords } from '../../queries/records';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';

/** Links to the client's mother and children, where they are clients too. */
export function FamilyCard({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const mother = useRecord('clients', client.motherClientId).data;
  const children = useRecords('clients', { parentId: client.id }).data ?? [];
  const relatives = [...(mother ? [mother] : []), ...children];
  if (relatives.length === 0) {
    return null;
  }
  return (
    <Card title={t('client.sections.family')} gap="none">
      <DividedList>
        {relatives.map(relative => (
          <ListRow
            key={relative.id}
            leading={<Avatar name={getFullName(relative)} />}
            title={getFullName(relative)}
            subtitle={joinParts(
              t(relative === mother ? 'client.fields.motherClientId' : 'client.child'),
              relative.dob && t('client.born', { date: formatter.formatDate(relative.dob) }),
            )}
            onPress={() => navigation.push(ROUTES.clientRecord, { clientId: relative.id })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
