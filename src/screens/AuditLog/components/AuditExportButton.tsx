import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useShareFile } from '../../../components/Files/useShareFile';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useAction } from '../../../hooks/useAction';
import type { AuditFilter } from '../../../services/database/auditLog';

interface Props {
  filter: AuditFilter;
  isDisabled: boolean;
}

export function AuditExportButton({ filter, isDisabled }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database, profile } = useWorkspace();
  const shareFile = useShareFile();
  const [progress, setProgress] = useState(0);
  const exporting = useAction(async () => {
    setProgress(0);
    const { buildAuditLogCsv } = await import('../../../services/export/auditLogCsv');
    const request = { filter, localDeviceId: profile.deviceId };
    const file = await buildAuditLogCsv(database, formatter, request, setProgress);
    const subject = t('auditLog.title');
    await shareFile(file, { action: 'export', clientId: filter.clientId, subject });
  });
  return (
    <Button
      label={
        exporting.isRunning
          ? t('auditLog.exporting', { percent: Math.round(progress * 100) })
          : t('auditLog.export')
      }
      icon={Download}
      onPress={exporting.run}
      isBusy={exporting.isRunning}
      isDisabled={isDisabled}
      grow
    />
  );
}
