import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { ADMIN_ROLES } from '../../../domain/roles';
import { useHasRole } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

export function SpreadsheetSettingsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useHasRole(ADMIN_ROLES) ? (
    <Card paddingY="xs">
      <ListRow
        icon={Sheet}
        title={t('spreadsheet.title')}
        subtitle={t('spreadsheet.settingsHint')}
        onPress={() => navigation.navigate(ROUTES.spreadsheets)}
      />
    </Card>
  ) : null;
}
