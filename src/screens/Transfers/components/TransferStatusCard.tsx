import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { RecordStatus } from '../../../components/Record/RecordStatus';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useBaseServices } from '../../../contexts/ServicesContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { findRecord, type Amended } from '../../../domain/chart';
import { CANCELLATION_FIELDS } from '../../../domain/collections/labor/transfers';
import { toInstant } from '../../../domain/dates';
import type { BirthChart } from '../../../domain/labor/birthChart';
import { deriveHospitalOutcomeId } from '../../../domain/labor/ids';
import type { Transfer } from '../../../domain/labor/types';
import { buildUpdate } from '../../../domain/mutations';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import { formatTransferTitle } from '../../../services/formatting/labor';
import { useTimedAction } from '../../Labor/useTimedAction';

const TIME_PATHS = ['calledAt', 'departedAt', 'arrivedAt'] as const;

/** The state of the transfer, with one-tap times. */
export function TransferStatusCard({
  birth,
  transfer,
}: {
  birth: BirthChart;
  transfer: Amended<Transfer>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const { clock } = useBaseServices();
  const [isCancelling, setIsCancelling] = useState(false);
  const isEditable = useCanWrite('transfers') && !transfer.signedOff && !transfer.cancelledAt;
  const hasOutcome = findRecord(
    birth.chart,
    'hospitalOutcomes',
    deriveHospitalOutcomeId(transfer.id),
  );
  const stamping = useTimedAction((now, path: (typeof TIME_PATHS)[number]) =>
    workspace.write([buildUpdate('transfers', transfer, { [path]: now })]),
  );
  const openForm = (): void =>
    navigation.navigate(ROUTES.transferForm, {
      clientId: transfer.clientId,
      transferId: transfer.id,
    });
  const needsReason = isEditable && !transfer.reason;

  return (
    <Card
      title={formatTransferTitle(formatter, birth, transfer)}
      action={<RecordStatus record={transfer} />}
    >
      <Text color="textSecondary">
        {joinParts(
          t(`transfer.fields.phaseOptions.${transfer.phase}`),
          formatter.formatDateTime(transfer.cancelledAt ?? transfer.decidedAt),
          transfer.cancellationReason,
        )}
      </Text>
      {isEditable && (
        <Row gap="sm" wrap>
          {TIME_PATHS.map(path => {
            const at = transfer[path];
            const label = t(`transfer.fields.${path}`);
            // After the arrival, "now" cannot be the time of an earlier step.
            const isStampable = !at && !transfer.arrivedAt;
            return (
              <Button
                key={path}
                label={at ? `${label} ${formatter.formatTime(at)}` : label}
                icon={at ? Check : undefined}
                variant={at ? 'text' : 'secondary'}
                isLarge
                grow
                onPress={() => (isStampable ? stamping.run(path) : openForm())}
              />
            );
          })}
        </Row>
      )}
      <Row gap="sm" wrap>
        <Button
          label={t(needsReason ? 'transfer.addDetails' : 'transfer.openDetails')}
          variant={needsReason ? 'primary' : 'secondary'}
          grow
          onPress={openForm}
        />
        {isEditable && !hasOutcome && (
          <Button
            label={t('transfer.cancel')}
            variant="dangerText"
            onPress={() => setIsCancelling(true)}
          />
        )}
      </Row>
      {isCancelling && (
        <RecordFormSheet
          collection="transfers"
          recordId={transfer.id}
          draftScope="cancellation"
          title={t('transfer.cancelTitle')}
          sections={[{ fields: CANCELLATION_FIELDS }]}
          autoFocus
          deriveValues={() => ({ cancelledAt: toInstant(clock.now()) })}
          saveLabel={t('transfer.cancel')}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Card>
  );
}
