import FileUp from 'lucide-react-native/icons/file-up';
import House from 'lucide-react-native/icons/house';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { IMPORTER_ROLES } from '../../../domain/collections/practices';
import { ADMIN_ROLES, hasAnyRole } from '../../../domain/roles';
import { useMembership } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

export function PracticeCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useMembership();
  const rows = [
    { route: ROUTES.practiceSettings, key: 'practiceSettings', icon: House, roles: ADMIN_ROLES },
    { route: ROUTES.staff, key: 'staff', icon: Users, roles: ADMIN_ROLES },
    { route: ROUTES.devices, key: 'devices', icon: TabletSmartphone, roles: ADMIN_ROLES },
    { route: ROUTES.auditLog, key: 'auditLog', icon: ScrollText, roles: ADMIN_ROLES },
    { route: ROUTES.clientImport, key: 'clientImport', icon: FileUp, roles: IMPORTER_ROLES },
  ].filter(row => hasAnyRole(user.roles, row.roles));
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={t('practice.name')} gap="none">
      <DividedList>
        {rows.map(({ route, key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`${key}.title`)}
            subtitle={t(`${key}.summary`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
