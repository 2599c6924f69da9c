import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Notice } from '../../../components/common/Notice';
import { ClientPickerSheet } from '../../../components/Review/ClientPickerSheet';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { buildLabAssignment } from '../../../domain/labs/commands';
import type { LabReport } from '../../../domain/labs/types';
import { getFullName } from '../../../domain/names';
import { useAction } from '../../../hooks/useAction';
import { useQueuedAssignment } from '../../../queries/labs';
import { useCanWrite } from '../../../queries/practice';
import { useRecord } from '../../../queries/records';
import { describeErrorCode } from '../../../services/formatting/errors';

interface Props {
  report: LabReport;
  suggestedClientIds?: readonly string[] | null;
}

/** Files an imported report under a client, moves it to another, or returns it to the inbox. */
export function ReportAssignment({ report, suggestedClientIds }: Props): ReactElement {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const showAlert = useShowAlert();
  const canWrite = useCanWrite('labReports');
  const [isPicking, setIsPicking] = useState(false);
  const queued = useQueuedAssignment(report.id);
  const target = useRecord('clients', queued?.payload.clientId as string | null | undefined).data;
  const removal = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('labReport.removeTitle'),
      message: t('labReport.removeMessage'),
      confirmLabel: t('labReport.remove'),
      isDestructive: true,
    });
    return isConfirmed && write([buildLabAssignment(report, null)]);
  });

  if (!canWrite) {
    return <Notice message={t('labReport.assignmentRole')} />;
  }
  if (queued?.state === 'pending') {
    const message = target
      ? t('labReport.pendingAssignment', { name: getFullName(target) })
      : t('labReport.pendingRemoval');
    return <Notice message={message} />;
  }
  return (
    <>
      {queued && <Notice tone="danger" message={describeErrorCode(t, queued.errorCode ?? '')} />}
      {report.clientId ? (
        <Row gap="sm" wrap>
          <Button
            label={t('labReport.reassign')}
            variant="secondary"
            onPress={() => setIsPicking(true)}
          />
          <Button label={t('labReport.remove')} variant="dangerText" onPress={removal.run} />
        </Row>
      ) : (
        <Button label={t('labReport.assign')} onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <ClientPickerSheet
          title={t(report.clientId ? 'labReport.reassign' : 'labReport.assign')}
          suggestedClientIds={suggestedClientIds}
          onPick={client => write([buildLabAssignment(report, client.id)])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
