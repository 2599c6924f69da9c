import { useNavigation, usePreventRemove } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/States';
import { useShowAlert } from '../../contexts/AlertContext';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { ColumnsStep } from './components/ColumnsStep';
import { FileStep } from './components/FileStep';
import { ImportLayout, ImportProgress } from './components/ImportLayout';
import { ReviewStep } from './components/ReviewStep';
import { useClientImport } from './useClientImport';

export function ClientImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showAlert = useShowAlert();
  const clientImport = useClientImport();
  const { source, plan, progress, result } = clientImport;
  usePreventRemove(source !== null && result === null, async ({ data }) => {
    const isConfirmed =
      progress === null &&
      (await showAlert({
        title: t('clientImport.leaveTitle'),
        message: t('clientImport.leaveMessage'),
        confirmLabel: t('clientImport.leave'),
        cancelLabel: t('clientImport.stay'),
      }));
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  if (result) {
    return <ResultStep {...result} />;
  }
  if (progress !== null) {
    return <ImportProgress isWriting={plan !== null} fraction={progress} />;
  }
  if (source && plan) {
    return (
      <ReviewStep
        fileName={source.fileName}
        rows={plan}
        onBack={clientImport.discardPlan}
        onImport={clientImport.importRows}
      />
    );
  }
  return source ? (
    <ColumnsStep
      source={source}
      onChange={clientImport.setSource}
      onBack={() => clientImport.setSource(null)}
      onContinue={clientImport.buildPlan}
    />
  ) : (
    <FileStep onRead={clientImport.setSource} />
  );
}

function ResultStep(counts: { importedCount: number; skippedCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { importedCount, skippedCount } = counts;
  return (
    <ImportLayout
      stepIndex={3}
      footer={
        <Button
          label={t('clientImport.viewClients')}
          onPress={() => navigation.popTo(ROUTES.tabs, { screen: ROUTES.clients })}
          grow
        />
      }
    >
      <EmptyState
        icon={UserCheck}
        title={t('clientImport.imported', { count: importedCount })}
        message={
          skippedCount > 0
            ? t('clientImport.skipped', { count: skippedCount })
            : t('clientImport.importedMessage')
        }
      />
    </ImportLayout>
  );
}
