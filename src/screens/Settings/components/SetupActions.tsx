import House from 'lucide-react-native/icons/house';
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
  const isAlone = useRecordCount('users', { statuses: ['active'] }) === 1;
  return (
    <>
      {canImport && (
        <Button
          label={t('clientImport.start')}
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.clientImport)}
        />
      )}
      {isAdmin && (needsDetails || isAlone) && (
        <Card paddingY="xs">
          <DividedList>
            {needsDetails && (
              <ListRow
                icon={House}
                title={t('setup.details')}
                subtitle={t('setup.detailsReason')}
                onPress={() => navigation.navigate(ROUTES.practiceSettings)}
              />
            )}
            {isAlone && (
              <ListRow
                icon={UserPlus}
                title={t('setup.staff')}
                subtitle={t('setup.staffReason')}
                onPress={() => navigation.navigate(ROUTES.staff)}
              />
            )}
          </DividedList>
        </Card>
      )}
    </>
  );
}
