import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import type { BaseRecord, SyncState } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useCanWrite, useUserName } from '../../queries/practice';
import { useRecord } from '../../queries/records';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import type { RecordForm } from './useRecordForm';

/** What happened to the record and its form draft, above the fields. */
export function RecordFormNotices({
  form,
  onReload,
}: {
  form: RecordForm;
  onReload(): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { collection, recordId, isNew, restoredInputs } = form.snapshot;
  const record: (BaseRecord & { syncState: SyncState }) | null | undefined = useRecord(
    collection,
    recordId,
  ).data;
  const signerName = useUserName(record?.signedBy);
  const canWrite = useCanWrite(collection);
  const discarding = useAction(async () => (await form.confirmDiscard()) && onReload());
  return (
    <>
      {record?.signedAt ? (
        <Notice
          icon={Lock}
          tone={form.isReadOnly ? 'success' : 'warning'}
          message={t(form.isReadOnly ? 'signOff.signedBy' : 'signOff.signedMeanwhile', {
            name: signerName,
            time: formatter.formatDateTime(record.signedAt),
          })}
        />
      ) : null}
      {record === null && !isNew && <Notice tone="warning" message={t('form.deletedMeanwhile')} />}
      {!canWrite && <Notice icon={Lock} message={t('form.readOnlyRole')} />}
      {record?.syncState === 'failed' && <Notice tone="danger" message={t('form.syncFailed')} />}
      {record?.syncState === 'missing' && (
        <Notice tone="danger" message={t('form.missingOnServer')} />
      )}
      {form.autosaveError ? <Notice tone="danger" message={t('form.autosaveFailed')} /> : null}
      {restoredInputs && (
        <Notice
          message={t('form.draftRestored')}
          action={<Button label={t('common.discard')} variant="text" onPress={discarding.run} />}
        />
      )}
    </>
  );
}
