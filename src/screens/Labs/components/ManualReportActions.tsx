import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { LAB_REPORT_SECTIONS } from '../../../domain/collections/labs';
import { buildResultDefaults } from '../../../domain/labs/manualEntry';
import type { LabReport, LabResult } from '../../../domain/labs/types';
import { buildDelete, buildUpdate } from '../../../domain/mutations';
import { useAction } from '../../../hooks/useAction';
import { useCloseScreen } from '../../../hooks/useCloseScreen';

interface Props {
  report: LabReport;
  results: readonly LabResult[];
}

/** Edits or deletes a report that staff typed in. */
export function ManualReportActions({ report, results }: Props): ReactElement {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const showAlert = useShowAlert();
  const closeScreen = useCloseScreen();
  const [isEditing, setIsEditing] = useState(false);
  const deletion = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write([
        ...results.map(result => buildDelete('labResults', result)),
        buildDelete('labReports', report),
      ]);
      closeScreen();
    }
  });
  return (
    <>
      <Button label={t('labReport.edit')} variant="secondary" onPress={() => setIsEditing(true)} />
      <Button label={t('labReport.delete')} variant="dangerText" onPress={deletion.run} />
      {isEditing && (
        <RecordFormSheet
          collection="labReports"
          recordId={report.id}
          title={t('labReport.name')}
          sections={LAB_REPORT_SECTIONS}
          getRelatedMutations={values =>
            results.map(result =>
              buildUpdate(
                'labResults',
                result,
                buildResultDefaults(report.id, { ...report, ...values }),
              ),
            )
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
