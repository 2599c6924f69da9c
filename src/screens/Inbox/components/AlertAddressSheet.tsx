import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestSheet } from '../../../components/Session/RequestSheet';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { defineFields } from '../../../domain/fields/definition';
import type { PathValues } from '../../../domain/paths';
import { useMembership } from '../../../queries/practice';
import { saveAlertAddress } from '../../../services/api/messages';

const FIELDS = defineFields('user.fields', { alertEmail: { type: 'email', width: 'full' } });

export function AlertAddressSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { api, scheduler } = useWorkspace();
  const { user } = useMembership();

  async function saveAddress({ alertEmail }: PathValues): Promise<void> {
    await saveAlertAddress(api, alertEmail ? String(alertEmail) : null);
    scheduler.requestSync();
    onClose();
  }

  return (
    <RequestSheet
      title={t('alerts.setAddress')}
      subtitle={t('alerts.addressHint')}
      fields={FIELDS}
      baseValues={{ alertEmail: user.alertEmail }}
      submitLabel={t('common.save')}
      onSubmit={saveAddress}
      onClose={onClose}
    />
  );
}
