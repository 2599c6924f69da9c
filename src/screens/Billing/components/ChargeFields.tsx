import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeeList } from '../../../components/Billing/FeeList';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { FormSections } from '../../../components/Form/FormSections';
import { useFormValues } from '../../../components/Form/useFieldForm';
import type { RecordForm } from '../../../components/Record/useRecordForm';
import { getFeeValues, isFeeEffective } from '../../../domain/billing/charges';
import { listDiagnosisCodes } from '../../../domain/billing/claimContent';
import { listPostedCharges } from '../../../domain/billing/services';
import { getGestationCode } from '../../../domain/billing/suggestions';
import type { BillingAccount, Fee, ServiceKind } from '../../../domain/billing/types';
import { findRecord, isEpisodeActive } from '../../../domain/chart';
import { calculateGestationalAge } from '../../../domain/dating';
import type { FormSection } from '../../../domain/fields/definition';
import type { PathValues } from '../../../domain/paths';
import { DiagnosisPicker } from './DiagnosisPicker';

interface Props {
  account: BillingAccount;
  form: RecordForm;
  sections: readonly FormSection[];
}

/** The codes of the day's other charges, and the weeks of gestation during a pregnancy. */
function suggestCodes({ chart }: BillingAccount, values: PathValues): string[] {
  const serviceDate = values.serviceDate as string | null;
  const episode = findRecord(chart, 'episodes', values.episodeId as string | null);
  const isPregnant = values.serviceKind
    ? ['prenatal', 'labor', 'birth'].includes(String(values.serviceKind))
    : episode !== undefined && isEpisodeActive(episode);
  const gestationDays =
    serviceDate && isPregnant ? calculateGestationalAge(episode?.edd, serviceDate) : null;
  return [
    ...listDiagnosisCodes(
      listPostedCharges(chart).filter(charge => charge.serviceDate === serviceDate),
    ),
    ...(gestationDays === null ? [] : [getGestationCode(gestationDays)]),
  ];
}

export function ChargeFields({ account, form, sections }: Props): ReactElement {
  const { t } = useTranslation();
  const values = useFormValues(form);
  const [isPickingFee, setIsPickingFee] = useState(false);
  const serviceKind = values.serviceKind as ServiceKind | null;
  const allowsPackage = !serviceKind && Boolean(values.episodeId);
  const fees = account.setup.fees.filter(
    fee =>
      (fee.kind !== 'package' || allowsPackage) &&
      (!values.serviceDate || isFeeEffective(fee, String(values.serviceDate))),
  );

  function applyFee(fee: Fee): void {
    const isPackage = fee.kind === 'package';
    form.setValues({
      ...getFeeValues(account, fee, serviceKind),
      coveredServices: isPackage ? fee.coveredServices : null,
      ...(isPackage && { party: 'client' }),
    });
    setIsPickingFee(false);
  }

  return (
    <>
      {!form.isReadOnly && account.setup.fees.length > 0 && (
        <Button
          label={t('billing.charge.chooseFee')}
          icon={ListChecks}
          variant="secondary"
          onPress={() => setIsPickingFee(true)}
        />
      )}
      <FormSections
        form={form}
        sections={sections}
        isDisabled={form.isReadOnly}
        getHints={() => ({
          amountCents: Number(values.units) > 1 ? t('billing.charge.unitsHint') : undefined,
        })}
      />
      <DiagnosisPicker
        codes={(values.diagnosisCodes ?? []) as string[]}
        suggestedCodes={suggestCodes(account, values)}
        isDisabled={form.isReadOnly}
        onChange={diagnosisCodes => form.setValues({ diagnosisCodes })}
      />
      {isPickingFee && (
        <Sheet title={t('billing.settings.fees')} onClose={() => setIsPickingFee(false)}>
          <FeeList fees={fees} onPress={applyFee} />
        </Sheet>
      )}
    </>
  );
}
