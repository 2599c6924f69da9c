import FilePen from 'lucide-react-native/icons/file-pen-line';
import House from 'lucide-react-native/icons/house';
import Receipt from 'lucide-react-native/icons/receipt';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { IMPORTER_ROLES } from '../../../domain/collections/practices';
import { ADMIN_ROLES } from '../../../domain/roles';
import { useHasRole, usePractice } from '../../../queries/practice';
import { useRecordCount } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';

/** The import, and the set-up steps that a practice without clients has not taken yet. */
export function SetupActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const practice = usePractice();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const canImport = useHasRole(IMPORTER_ROLES);
  const needsDetails = !practice.onCallPhone || !practice.address?.street;
  const needsStaff = useRecordCount('users', { statuses: ['active'] }) === 1;
  const needsTemplates = useRecordCount('documentTemplates') === 0;
  const needsFees = useRecordCount('fees') === 0;
  const steps = [
    needsDetails && { key: 'details', icon: House, route: ROUTES.practiceSettings },
    needsStaff && { key: 'staff', icon: UserPlus, route: ROUTES.staff },
    needsTemplates && { key: 'templates', icon: FilePen, route: ROUTES.templates },
    needsFees && { key: 'fees', icon: Receipt, route: ROUTES.billingSettings },
  ].filter(step => step !== false);
  return (
    <>
      {canImport && (
        <Button
          label={t('clientImport.start')}
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.clientImport)}
        />
      )}
      {isAdmin && steps.length > 0 && (
        <Card paddingY="xs">
          <DividedList>
            {steps.map(({ key, icon, route }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`setup.${key}`)}
                subtitle={t(`setup.${key}Reason`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </DividedList>
        </Card>
      )}
    </>
  );
}
