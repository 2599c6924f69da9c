import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components/Billing/AmountRow';
import { Card } from '../../../components/common/Card';
import { EditButton } from '../../../components/common/EditButton';
import { DividedList } from '../../../components/common/ListRow';
import { useFormatter } from '../../../contexts/RegionalContext';
import { sumAmounts } from '../../../domain/billing/claimContent';
import type { ClaimContent } from '../../../domain/billing/types';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import { describeCharge, describeProcedure } from '../../../services/formatting/ledger';
import type { ClaimEditorTarget } from './ClaimEditor';

interface Props {
  clientId: string;
  content: ClaimContent;
  /** Absent once the claim is submitted. */
  onEdit?(target: ClaimEditorTarget): void;
}

export function ClaimLinesCard({ clientId, content, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const editButton = onEdit && (
    <EditButton
      label={t('billing.claim.chooseCharges')}
      onPress={() => onEdit({ name: 'charges' })}
    />
  );
  return (
    <Card title={t('billing.claim.services')} gap="none" action={editButton}>
      <DividedList>
        {content.lines.map(({ chargeId, provider, ...line }) => (
          <AmountRow
            key={chargeId}
            title={describeCharge(formatter, line)}
            subtitle={joinParts(
              line.serviceDate && formatter.formatDate(line.serviceDate),
              describeProcedure({ ...line, modifiers: line.modifiers.join(' ') }),
              line.diagnosisCodes.join(', '),
              line.placeOfService &&
                t(`billing.charge.fields.placeOfServiceOptions.${line.placeOfService}`),
              [provider?.firstName, provider?.lastName].join(' ').trim(),
            )}
            cents={line.amountCents}
            onPress={onEdit && (() => navigation.navigate(ROUTES.charge, { clientId, chargeId }))}
          />
        ))}
        <AmountRow
          title={t('billing.claim.total')}
          cents={sumAmounts(content.lines)}
          color="primary"
        />
      </DividedList>
    </Card>
  );
}
