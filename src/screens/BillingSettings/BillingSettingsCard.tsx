import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { useCanWrite } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';

export function BillingSettingsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useCanWrite('billingProfiles') ? (
    <Card paddingY="xs">
      <ListRow
        icon={Receipt}
        title={t('billing.settings.title')}
        subtitle={t('billing.settings.summary')}
        onPress={() => navigation.navigate(ROUTES.billingSettings)}
      />
    </Card>
  ) : null;
}
