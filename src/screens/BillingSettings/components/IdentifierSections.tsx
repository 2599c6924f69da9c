import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  InterchangeSheet,
  PracticeIdentifiersSheet,
  ProviderSheet,
} from '../../../components/Billing/SetupSheets';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { EditButton } from '../../../components/common/EditButton';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { FieldValues } from '../../../components/Form/FieldValues';
import { SftpConnectionCard } from '../../../components/Gateway/SftpConnectionCard';
import type { BillingSetup } from '../../../domain/billing/types';
import {
  INTERCHANGE_FIELDS,
  PRACTICE_IDENTIFIER_FIELDS,
} from '../../../domain/collections/billing/setup';
import type { RecordOf } from '../../../domain/records';
import { joinParts } from '../../../services/formatting/formatter';

export function IdentifierSection({ setup }: { setup: BillingSetup }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [editedUser, setEditedUser] = useState<RecordOf<'users'>>();
  const users = setup.users.filter(user => user.roles.includes('provider') && !user.deactivatedAt);
  return (
    <>
      <Card
        title={t('billing.settings.practice')}
        action={
          <EditButton
            label={t('billing.settings.editPractice')}
            onPress={() => setIsEditing(true)}
          />
        }
      >
        <FieldValues fields={PRACTICE_IDENTIFIER_FIELDS} record={setup.profile ?? {}} />
      </Card>
      <Card title={t('billing.settings.providers')} gap="none">
        <DividedList>
          {users.map(user => {
            const provider = setup.providers.find(({ userId }) => userId === user.id);
            return (
              <ListRow
                key={user.id}
                title={user.name}
                subtitle={joinParts(provider?.npi, provider?.taxonomy)}
                trailing={
                  !provider?.npi && <Chip label={t('billing.settings.noNpi')} tone="warning" />
                }
                onPress={() => setEditedUser(user)}
              />
            );
          })}
        </DividedList>
      </Card>
      {isEditing && <PracticeIdentifiersSheet onClose={() => setIsEditing(false)} />}
      {editedUser && (
        <ProviderSheet
          userId={editedUser.id}
          name={editedUser.name}
          defaultTaxonomy={setup.profile?.taxonomy}
          onClose={() => setEditedUser(undefined)}
        />
      )}
    </>
  );
}

export function ClearinghouseSection({ setup }: { setup: BillingSetup }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        title={t('billing.settings.interchange')}
        action={
          <EditButton
            label={t('billing.settings.editInterchange')}
            onPress={() => setIsEditing(true)}
          />
        }
      >
        <FieldValues fields={INTERCHANGE_FIELDS} record={setup.profile ?? {}} />
      </Card>
      <SftpConnectionCard
        name="claims"
        title={t('billing.settings.connection')}
        description={t('billing.settings.connectionHelp')}
        hasUploads
      />
      {isEditing && <InterchangeSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
