import FolderOpen from 'lucide-react-native/icons/folder-open';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../../components/Chart/ChartLoader';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { EmptyState } from '../../../components/common/States';
import { StackHeader } from '../../../components/Shell/StackHeader';
import { getFullName } from '../../../domain/names';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { ClaimView } from '../../Claims/ClaimScreen';
import { BillingTab } from '../BillingTab';

/** A client's account, or one of her claims. */
export interface BillingSelection {
  clientId: string;
  claimId?: string;
}

export interface SelectionProps {
  selection: BillingSelection | null;
  onSelect(selection: BillingSelection): void;
}

interface Props extends SelectionProps {
  onClose(): void;
}

export function BillingDetailPane({ selection, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!selection) {
    return (
      <EmptyState
        icon={Receipt}
        title={t('billing.selectTitle')}
        message={t('billing.selectMessage')}
      />
    );
  }
  const { clientId, claimId } = selection;
  if (claimId) {
    return (
      <ClaimView
        clientId={clientId}
        claimId={claimId}
        hasBackButton={false}
        onOpenCorrection={correctionId => onSelect({ clientId, claimId: correctionId })}
        onDeleted={onClose}
      />
    );
  }
  const recordButton = (
    <Button
      label={t('messaging.openRecord')}
      icon={FolderOpen}
      variant="secondary"
      onPress={() => navigation.navigate(ROUTES.clientRecord, { clientId, tab: 'financial' })}
    />
  );
  return (
    <ChartLoader key={clientId} clientId={clientId} hasBackButton={false}>
      {chart => (
        <Screen
          header={
            <StackHeader
              title={getFullName(chart.client)}
              subtitle={
                chart.client.payer
                  ? t(`client.fields.payerOptions.${chart.client.payer}`)
                  : undefined
              }
              hasBackButton={false}
              actions={recordButton}
            />
          }
        >
          <BillingTab chart={chart} />
        </Screen>
      )}
    </ChartLoader>
  );
}
