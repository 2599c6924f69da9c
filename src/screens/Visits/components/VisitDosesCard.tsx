import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../../components/Chart/AddButton';
import { AllergyWarning } from '../../../components/Chart/AllergyWarning';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { SyncStateChip } from '../../../components/Record/RecordStatus';
import type { RecordForm } from '../../../components/Record/useRecordForm';
import { useFormatter } from '../../../contexts/RegionalContext';
import { findRecord, listAmendedRecords, type Chart } from '../../../domain/chart';
import { VISIT_DOSES } from '../../../domain/collections/history/visitDoses';
import { buildCreate, type Mutation } from '../../../domain/mutations';
import { buildDocument } from '../../../domain/paths';
import { joinParts } from '../../../services/formatting/formatter';
import { describeDose, formatDrugName } from '../../../services/formatting/visitDoses';

export function VisitDosesCard({
  chart,
  form,
}: {
  chart: Chart;
  form: RecordForm;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [opened, setOpened] = useState<{ id?: string } | null>(null);
  const { recordId: visitId, baseValues, isNew } = form.snapshot;
  const doses = listAmendedRecords(chart, 'visitDoses').filter(dose => dose.visitId === visitId);
  if (form.isReadOnly && doses.length === 0) {
    return null;
  }

  /** A dose is stored at once, so a visit that is not saved yet is created as an empty draft. */
  function buildMissingVisit(): Mutation[] {
    return isNew && !findRecord(chart, 'visits', visitId)
      ? [buildCreate('visits', buildDocument(baseValues), visitId)]
      : [];
  }

  return (
    <Card
      title={t('visitDose.title')}
      gap="none"
      action={
        !form.isReadOnly && <AddButton label={t('visitDose.add')} onPress={() => setOpened({})} />
      }
    >
      <DividedList>
        {doses.map(dose => (
          <ListRow
            key={dose.id}
            icon={Syringe}
            title={formatDrugName(formatter, dose)}
            subtitle={joinParts(describeDose(formatter, dose), formatter.formatTime(dose.at))}
            trailing={
              dose.isEnteredInError ? (
                <Chip label={t('record.enteredInError')} tone="danger" />
              ) : (
                <SyncStateChip syncState={dose.syncState} />
              )
            }
            onPress={() => setOpened(dose)}
          />
        ))}
      </DividedList>
      {opened && (
        <RecordFormSheet
          collection="visitDoses"
          recordId={opened.id}
          defaults={
            opened.id
              ? undefined
              : { clientId: chart.client.id, visitId, at: form.getValues().date ?? baseValues.date }
          }
          draftScope={visitId}
          title={t('visitDose.name')}
          sections={[
            { fields: VISIT_DOSES.fields.slice(0, 2) },
            { fields: VISIT_DOSES.fields.slice(2) },
          ]}
          isReadOnly={form.isReadOnly}
          renderSectionFooter={(section, values) =>
            section.fields[0].path === 'drug' && (
              <AllergyWarning chart={chart} drugName={formatDrugName(formatter, values)} />
            )
          }
          buildMutations={
            opened.id
              ? undefined
              : values => [...buildMissingVisit(), buildCreate('visitDoses', buildDocument(values))]
          }
          saveLabel={t('visitDose.save')}
          deleteLabel={t('common.delete')}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}
