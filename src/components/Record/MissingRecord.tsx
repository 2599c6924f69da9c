import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/States';

export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FileX}
      title={t('record.missingTitle')}
      message={t('record.missingMessage')}
    />
  );
}
