import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findMatchingAllergy } from '../../domain/allergies';
import type { Chart } from '../../domain/chart';
import { Notice } from '../common/Notice';

export function AllergyWarning({
  chart,
  drugName,
}: {
  chart: Chart;
  drugName: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const allergy = findMatchingAllergy(chart, drugName);
  return allergy ? (
    <Notice
      tone="danger"
      message={t('visitDose.allergyWarning', { substance: allergy.substance })}
    />
  ) : null;
}
