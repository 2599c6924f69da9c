import Cable from 'lucide-react-native/icons/cable';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import FileUp from 'lucide-react-native/icons/file-up';
import House from 'lucide-react-native/icons/house';
import Receipt from 'lucide-react-native/icons/receipt';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sheet from 'lucide-react-native/icons/sheet';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { IMPORTER_ROLES } from '../../../domain/collections/practices';
import { ADMIN_ROLES } from '../../../domain/roles';
import { useCanWrite, useHasRole } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

/** The links that the user's roles allow. `key` has a `title` and a `summary` in the catalog. */
export function SettingsLinkCards(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const canImport = useHasRole(IMPORTER_ROLES);
  const canEditTemplates = useCanWrite('documentTemplates');
  const linksByTitleKey = {
    'practice.name': [
      isAdmin && { route: ROUTES.practiceSettings, key: 'practiceSettings', icon: House },
      isAdmin && { route: ROUTES.staff, key: 'staff', icon: Users },
      isAdmin && { route: ROUTES.devices, key: 'devices', icon: TabletSmartphone },
      canEditTemplates && { route: ROUTES.templates, key: 'templates', icon: FilePen },
      isAdmin && { route: ROUTES.billingSettings, key: 'billing.settings', icon: Receipt },
      isAdmin && { route: ROUTES.connections, key: 'connections', icon: Cable },
    ].filter(link => link !== false),
    'settings.records': [
      canImport && { route: ROUTES.clientImport, key: 'clientImport', icon: FileUp },
      isAdmin && { route: ROUTES.spreadsheets, key: 'spreadsheet', icon: Sheet },
      isAdmin && { route: ROUTES.auditLog, key: 'auditLog', icon: ScrollText },
    ].filter(link => link !== false),
  };
  return (
    <>
      {Object.entries(linksByTitleKey)
        .filter(([, links]) => links.length > 0)
        .map(([titleKey, links]) => (
          <Card key={titleKey} title={t(titleKey)} gap="none">
            <DividedList>
              {links.map(({ route, key, icon }) => (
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
        ))}
    </>
  );
}
