import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../../components/Chart/AddButton';
import { AllergyWarning } from '../../../components/Chart/AllergyWarning';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { listRecords, type Chart } from '../../../domain/chart';
import {
  MEDICATION_FIELDS,
  MEDICATION_STATUS_FIELDS,
} from '../../../domain/collections/history/healthHistories';
import { useCanWrite } from '../../../queries/practice';
import { joinParts } from '../../../services/formatting/formatter';
import { SourceChips } from './SourceChips';

export function MedicationsCard({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const canWrite = useCanWrite('medications');
  const [opened, setOpened] = useState<{ id?: string } | null>(null);
  const medications = [...listRecords(chart, 'medications')].sort(
    (first, second) => Number(first.isStopped === true) - Number(second.isStopped === true),
  );
  return (
    <Card
      title={t('medication.title')}
      gap="none"
      basis={320}
      action={canWrite && <AddButton label={t('medication.add')} onPress={() => setOpened({})} />}
    >
      {medications.length === 0 && <Text color="textSecondary">{t('common.notRecorded')}</Text>}
      <DividedList>
        {medications.map(medication => (
          <ListRow
            key={medication.id}
            leading={
              <Icon icon={Pill} color={medication.isStopped ? 'textSecondary' : 'primary'} />
            }
            title={medication.name}
            subtitle={joinParts(
              medication.isStopped && t('medication.stopped'),
              medication.dose,
              medication.reason,
            )}
            trailing={<SourceChips {...medication} />}
            onPress={() => setOpened(medication)}
          />
        ))}
      </DividedList>
      {opened && (
        <RecordFormSheet
          collection="medications"
          recordId={opened.id}
          defaults={opened.id ? undefined : { clientId: chart.client.id, source: 'staff' }}
          title={t('medication.name')}
          sections={[
            { fields: [...MEDICATION_FIELDS, ...(opened.id ? MEDICATION_STATUS_FIELDS : [])] },
          ]}
          autoFocus={!opened.id}
          renderSectionFooter={(_, values) => (
            <AllergyWarning chart={chart} drugName={String(values.name ?? '')} />
          )}
          saveLabel={t('medication.save')}
          deleteLabel={t('common.delete')}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}
