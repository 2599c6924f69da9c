import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../../components/Chart/AddButton';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Icon } from '../../../components/common/Icon';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { listRecords, type Chart } from '../../../domain/chart';
import { ALLERGY_FIELDS } from '../../../domain/collections/history/healthHistories';
import { buildUpdate, type Mutation } from '../../../domain/mutations';
import { useAction } from '../../../hooks/useAction';
import { useCanWrite } from '../../../queries/practice';
import { joinParts } from '../../../services/formatting/formatter';
import { SourceChips } from './SourceChips';

export function AllergiesCard({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const canWrite = useCanWrite('allergies');
  const [opened, setOpened] = useState<{ id?: string } | null>(null);
  const { client } = chart;
  const allergies = listRecords(chart, 'allergies');
  const buildConfirmation = (hasNone: boolean): Mutation[] => [
    buildUpdate('clients', client, { hasNoKnownAllergies: hasNone || null }),
  ];
  const confirmation = useAction((hasNone: boolean) => workspace.write(buildConfirmation(hasNone)));
  return (
    <Card
      title={t('allergy.title')}
      gap="none"
      basis={320}
      action={canWrite && <AddButton label={t('allergy.add')} onPress={() => setOpened({})} />}
    >
      {allergies.length === 0 && (
        <Checkbox
          label={t('allergy.confirmNone')}
          isChecked={client.hasNoKnownAllergies === true}
          isDisabled={!canWrite}
          onChange={confirmation.run}
        />
      )}
      <DividedList>
        {allergies.map(allergy => (
          <ListRow
            key={allergy.id}
            leading={<Icon icon={TriangleAlert} color="danger" />}
            title={allergy.substance}
            subtitle={joinParts(
              allergy.severity && t(`allergy.fields.severityOptions.${allergy.severity}`),
              allergy.reaction,
            )}
            trailing={<SourceChips {...allergy} />}
            onPress={() => setOpened(allergy)}
          />
        ))}
      </DividedList>
      {opened && (
        <RecordFormSheet
          collection="allergies"
          recordId={opened.id}
          defaults={opened.id ? undefined : { clientId: client.id, source: 'staff' }}
          title={t('allergy.name')}
          sections={[{ fields: ALLERGY_FIELDS }]}
          autoFocus={!opened.id}
          getRelatedMutations={() => (client.hasNoKnownAllergies ? buildConfirmation(false) : [])}
          saveLabel={t('allergy.save')}
          deleteLabel={t('common.delete')}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}
