import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider, Row } from '../../../components/common/Layout';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { NotificationPermissionNotice } from '../../../components/Messaging/NotificationPermissionNotice';
import { OnCallSwitch } from '../../../components/Messaging/OnCallSwitch';
import { CLINICAL_ROLES, PROVIDER_ROLES } from '../../../domain/roles';
import { useAction } from '../../../hooks/useAction';
import { useTestPage } from '../../../queries/pages';
import { useHasRole, useMembership } from '../../../queries/practice';
import { AlertAddressSheet } from './AlertAddressSheet';

const TONES = { queued: 'primary', sent: 'success', failed: 'danger' } as const;

export function AlertSettingsCard(): ReactElement | null {
  const { t } = useTranslation();
  const isProvider = useHasRole(PROVIDER_ROLES);
  if (!useHasRole(CLINICAL_ROLES)) {
    return null;
  }
  return (
    <Card title={t('alerts.title')}>
      <NotificationPermissionNotice message={t('inbox.notificationsOff')} />
      <OnCallSwitch />
      {isProvider && <PageSettings />}
    </Card>
  );
}

function PageSettings(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMembership();
  const { page, sendPage } = useTestPage();
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const sending = useAction(sendPage);
  return (
    <>
      <Divider />
      <Text color="textSecondary">{t('alerts.explanation')}</Text>
      <Text variant="button">
        {t(user.alertEmail ? 'alerts.address' : 'alerts.defaultAddress', {
          address: user.alertEmail ?? user.email,
        })}
      </Text>
      {page && (
        <Notice
          tone={TONES[page.status]}
          message={t(`alerts.statuses.${page.status}`, { address: page.recipient })}
        />
      )}
      <Row gap="sm" wrap>
        <Button
          label={t('alerts.setAddress')}
          variant="secondary"
          onPress={() => setIsEditingAddress(true)}
          grow
        />
        <Button
          label={t('alerts.sendTest')}
          variant="secondary"
          onPress={sending.run}
          isBusy={sending.isRunning}
          grow
        />
      </Row>
      {isEditingAddress && <AlertAddressSheet onClose={() => setIsEditingAddress(false)} />}
    </>
  );
}
