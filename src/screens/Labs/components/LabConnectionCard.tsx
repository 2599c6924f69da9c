import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SftpConnectionCard } from '../../../components/Gateway/SftpConnectionCard';

export function LabConnectionCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <SftpConnectionCard
      name="labs"
      title={t('labs.connectionTitle')}
      description={t('labs.connectionDescription')}
    />
  );
}
