import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { DetailList } from '../../../components/common/DetailList';
import { EditButton } from '../../../components/common/EditButton';
import { Column, Divider, Row } from '../../../components/common/Layout';
import { FieldValues } from '../../../components/Form/FieldValues';
import type { Claim, ClaimContent } from '../../../domain/billing/types';
import { CLAIMS } from '../../../domain/collections/billing/claims';
import { NOT_RECORDED } from '../../../services/formatting/formatter';
import type { ClaimEditorTarget } from './ClaimEditor';

/** The header and the notice show these. */
const OMITTED_PATHS = ['claimNumber', 'status', 'isDenied', 'isReplaced', 'responseText'];

interface Props {
  claim: Claim;
  content: ClaimContent;
  /** Absent once the claim is submitted. */
  onEdit?(target: ClaimEditorTarget): void;
}

export function ClaimSummaryCard({ claim, content, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const subscriber = content.subscriber ?? content.patient;

  function renderEditButton(
    labelKey: string,
    name: 'paymentMethod' | 'policy' | 'details',
  ): ReactElement | undefined {
    return onEdit && <EditButton label={t(labelKey)} onPress={() => onEdit({ name })} />;
  }

  function renderValues(values: Record<string, string | null | undefined>): ReactElement {
    const details = Object.entries(values).map(([key, value]) => ({
      label: t(key),
      value: value || NOT_RECORDED,
    }));
    return (
      <Column grow>
        <DetailList details={details} />
      </Column>
    );
  }

  return (
    <>
      <Card title={t('client.fields.payerOptions.insurance')}>
        <Row gap="sm">
          {renderValues({
            'billing.payer.name': content.payer.name,
            'billing.payer.fields.payerCode': content.payer.payerCode,
            'client.fields.memberId': content.memberId,
          })}
          {renderEditButton('billing.financial.edit', 'paymentMethod')}
        </Row>
        <Divider />
        <Row gap="sm">
          {renderValues({
            'billing.problems.owners.policy': [subscriber.firstName, subscriber.lastName]
              .join(' ')
              .trim(),
            'billing.coverage.fields.groupNumber': content.groupNumber,
            'billing.coverage.fields.authorizationNumber': content.authorizationNumber,
          })}
          {renderEditButton('billing.coverage.edit', 'policy')}
        </Row>
      </Card>
      <Card
        title={t('billing.claim.details')}
        action={renderEditButton('billing.claim.editDetails', 'details')}
      >
        <FieldValues
          fields={CLAIMS.fields.filter(field => !OMITTED_PATHS.includes(field.path))}
          record={{ ...claim, frequency: content.frequency }}
        />
      </Card>
    </>
  );
}
