import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { EmptyState } from '../../../components/common/States';
import { useServices } from '../../../contexts/ServicesContext';
import { matchColumns, type ImportColumn } from '../../../domain/clientImport/columns';
import { readTable } from '../../../domain/clientImport/table';
import { useAction } from '../../../hooks/useAction';
import { buildCsvFile, formatCsvRows } from '../../../services/export/csv';
import type { ImportSource } from '../useClientImport';
import { ImportLayout } from './ImportLayout';

const TEMPLATE_COLUMNS: ImportColumn[] = [
  'firstName',
  'lastName',
  'dob',
  'phone',
  'email',
  'street',
  'city',
  'state',
  'postalCode',
  'edd',
  'lmp',
  'allergies',
  'bloodType',
  'insurerName',
  'memberId',
];

export function FileStep({ onRead }: { onRead(source: ImportSource): void }): ReactElement {
  const { t } = useTranslation();
  const { filePicker, fileOutput } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const picking = useAction(async () => {
    setErrorMessage(null);
    const file = await filePicker.pickDocument(['csv']);
    const result = file && readTable(file.bytes);
    if (result?.problem) {
      setErrorMessage(t(result.problem.messageKey, { ...result.problem.parameters }));
    } else if (file && result) {
      const { table } = result;
      onRead({
        fileName: file.name,
        table,
        mapping: matchColumns(table.headings),
        dateAnswers: {},
      });
    }
  }, setErrorMessage);
  const templateSharing = useAction(() => {
    const headings = TEMPLATE_COLUMNS.map(column => t(`clientImport.columns.${column}`));
    return fileOutput.share(buildCsvFile(t('clients.title'), [formatCsvRows([headings])]));
  });
  return (
    <ImportLayout
      stepIndex={0}
      footer={
        <Button
          label={t('clientImport.chooseFile')}
          onPress={picking.run}
          isBusy={picking.isRunning}
          grow
        />
      }
    >
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <EmptyState
        icon={FileSpreadsheet}
        title={t('clientImport.fileTitle')}
        message={t('clientImport.fileMessage')}
      >
        <Button label={t('clientImport.template')} variant="text" onPress={templateSharing.run} />
      </EmptyState>
    </ImportLayout>
  );
}
