import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { DOCUMENT_ACTIONS, type DocumentAction } from '../../../components/Files/DocumentActions';
import type { Chart } from '../../../domain/chart';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { useLayoutClass } from '../../../styles/useLayoutClass';

export function ChartHeaderActions({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openExport = (action: DocumentAction): void =>
    navigation.navigate(ROUTES.chartExport, { clientId: chart.client.id, action });
  return useLayoutClass() === 'compact' ? (
    <IconButton icon={Share} label={t('chartExport.title')} onPress={() => openExport('export')} />
  ) : (
    <Row gap="xs">
      {DOCUMENT_ACTIONS.map(({ name, icon }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`files.actions.${name}`)}
          onPress={() => openExport(name)}
        />
      ))}
    </Row>
  );
}
