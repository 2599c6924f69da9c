import ListFilter from 'lucide-react-native/icons/list-filter';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { ClientPickerSheet } from '../../../components/Review/ClientPickerSheet';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useAuditName } from '../../../queries/audit';
import { useRecords } from '../../../queries/records';
import { AuditFilterSheet, type AuditCriteria } from './AuditFilterSheet';

interface Props {
  criteria: AuditCriteria;
  onChange(criteria: AuditCriteria): void;
}

/** The buttons that add filters, followed by one that removes each active filter. */
export function AuditFilterBar({ criteria, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'client' | 'other' | null>(null);
  const users = useRecords('users', { statuses: ['active', 'deactivated'] }).data ?? [];
  const devices = useRecords('devices').data ?? [];
  const userNames = Object.fromEntries(users.map(user => [user.id, user.name]));
  const deviceLabels = Object.fromEntries(devices.map(device => [device.id, device.label]));
  const { clientId, userId, deviceId, from, to } = criteria;
  const activeLabels = {
    clientId: useAuditName(clientId),
    userId: userId && userNames[userId],
    deviceId: deviceId && deviceLabels[deviceId],
    from: from && t('auditLog.since', { date: formatter.formatDate(from) }),
    to: to && t('auditLog.until', { date: formatter.formatDate(to) }),
  };
  return (
    <Row gap="sm" wrap>
      <Button
        label={t('auditLog.filters.clientId')}
        accessibilityLabel={t('auditLog.filterByClient')}
        icon={User}
        variant="secondary"
        onPress={() => setOpenSheet('client')}
      />
      <Button
        label={t('auditLog.moreFilters')}
        icon={ListFilter}
        variant="secondary"
        onPress={() => setOpenSheet('other')}
      />
      {Object.entries(activeLabels).map(([key, label]) =>
        label ? (
          <Button
            key={key}
            label={label}
            accessibilityLabel={t('auditLog.removeFilter', { label })}
            icon={X}
            variant="onBand"
            onPress={() => onChange({ ...criteria, [key]: null })}
          />
        ) : null,
      )}
      {openSheet === 'client' && (
        <ClientPickerSheet
          title={t('auditLog.filterByClient')}
          skipsConfirmation
          onPick={client => onChange({ ...criteria, clientId: client.id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'other' && (
        <AuditFilterSheet
          criteria={criteria}
          userNames={userNames}
          deviceLabels={deviceLabels}
          onApply={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Row>
  );
}
