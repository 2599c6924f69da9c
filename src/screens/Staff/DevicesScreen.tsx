import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { RequestSheet } from '../../components/Session/RequestSheet';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useShowAlert } from '../../contexts/AlertContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { defineFields } from '../../domain/fields/definition';
import { useAction } from '../../hooks/useAction';
import { useAdministration, useStaffDevices } from '../../queries/staff';
import { renameDevice, revokeDevice, type StaffDevice } from '../../services/api/staff';
import { joinParts } from '../../services/formatting/formatter';
import { useAppSelector } from '../../shared/redux/store';
import { selectIsOffline } from '../../shared/redux/syncSlice';
import { SIZE } from '../../styles/theme';

const DEVICE_FIELDS = defineFields('device.fields', {
  label: { type: 'text', isRequired: true, width: 'full' },
});

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useStaffDevices();
  const isOffline = useAppSelector(selectIsOffline);
  const [selectedDevice, setSelectedDevice] = useState<StaffDevice | null>(null);
  return (
    <Screen header={<StackHeader title={t('devices.title')} />}>
      {isOffline ? (
        <EmptyState
          icon={CloudOff}
          title={t('devices.offlineTitle')}
          message={t('devices.offline')}
        />
      ) : (
        <QueryState query={query}>
          {devices => (
            <ScrollContent maxWidth={SIZE.formWidth}>
              <DevicesCard
                title={t('devices.active')}
                devices={devices.filter(device => !device.revokedAt)}
                onSelect={setSelectedDevice}
              />
              <DevicesCard
                title={t('devices.revoked')}
                devices={devices.filter(device => device.revokedAt)}
                onSelect={setSelectedDevice}
              />
            </ScrollContent>
          )}
        </QueryState>
      )}
      {selectedDevice && (
        <DeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </Screen>
  );
}

interface CardProps {
  title: string;
  devices: StaffDevice[];
  onSelect(device: StaffDevice): void;
}

function DevicesCard({ title, devices, onSelect }: CardProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { deviceId } = useWorkspace().profile;
  if (devices.length === 0) {
    return null;
  }
  return (
    <Card title={title} gap="none">
      <DividedList>
        {devices.map(device => (
          <ListRow
            key={device.id}
            icon={device.revokedAt ? Ban : Tablet}
            title={device.label}
            subtitle={[
              joinParts(
                device.id === deviceId && t('devices.current'),
                device.userNames.join(', '),
              ),
              t('sync.lastSync', { time: formatter.formatDateTime(device.lastSyncAt) }),
            ].join('\n')}
            onPress={() => onSelect(device)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

function DeviceSheet({ device, onClose }: { device: StaffDevice; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const administer = useAdministration();
  const isCurrent = useWorkspace().profile.deviceId === device.id;
  const revocation = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('devices.revokeTitle', { label: device.label }),
      message: t(isCurrent ? 'devices.revokeCurrentMessage' : 'devices.revokeMessage'),
      confirmLabel: t('devices.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await administer(api => revokeDevice(api, device.id));
      onClose();
    }
  });
  return (
    <RequestSheet
      title={device.label}
      subtitle={device.userNames.join(', ')}
      fields={DEVICE_FIELDS}
      baseValues={{ label: device.label }}
      submitLabel={t('common.save')}
      onSubmit={async ({ label }) => {
        await administer(api => renameDevice(api, device.id, String(label)));
        onClose();
      }}
      onClose={onClose}
    >
      <Text variant="label" color="textSecondary">
        {t(device.revokedAt ? 'devices.revokedHint' : 'devices.revokeHint')}
      </Text>
      {!device.revokedAt && (
        <Button
          label={t('devices.revoke')}
          variant="danger"
          onPress={revocation.run}
          isBusy={revocation.isRunning}
        />
      )}
    </RequestSheet>
  );
}
