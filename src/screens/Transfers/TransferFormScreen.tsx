import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { TRANSFER_SECTIONS } from '../../domain/collections/labor/transfers';
import { getFullName } from '../../domain/names';
import { useAppNavigation, type ScreenProps } from '../../routes/types';
import { BirthLoader } from '../Labor/components/BirthLoader';

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clientId, transferId } = route.params;
  return (
    <BirthLoader clientId={clientId} collection="transfers" recordId={transferId} outlivesDeletion>
      {(birth, transfer) => (
        <RecordFormScreen
          collection="transfers"
          recordId={transferId}
          title={t('transfer.openDetails')}
          subtitle={getFullName(birth.chart.client)}
          banner={<SafetyBanner chart={birth.chart} episode={birth.episode} />}
          sections={TRANSFER_SECTIONS}
          // A sign-off replaces the record, and a restored form draft can predate a cancellation.
          deriveValues={(_, isSigningOff) =>
            isSigningOff
              ? {
                  cancelledAt: transfer.cancelledAt,
                  cancellationReason: transfer.cancellationReason,
                }
              : {}
          }
          deleteLabel={t('visit.delete')}
          onDeleted={() => navigation.pop(2)}
        />
      )}
    </BirthLoader>
  );
}
