import type { RecordOf } from '../../domain/records';
import { joinParts, type Formatter } from './formatter';

type VisitDose = RecordOf<'visitDoses'>;

/** Empty while no drug is chosen. */
export function formatDrugName({ t }: Formatter, { drug, otherDrug }: Partial<VisitDose>): string {
  if (!drug) {
    return '';
  }
  return drug === 'other' ? (otherDrug ?? '') : t(`visitDose.fields.drugOptions.${drug}`);
}

/** "300 mcg · IM · lot R4821". */
export function describeDose({ t }: Formatter, { dose, unit, route, lot }: VisitDose): string {
  return joinParts(
    dose != null && `${dose} ${unit ? t(`visitDose.fields.unitOptions.${unit}`) : ''}`,
    route && t(`visitDose.fields.routeOptions.${route}`),
    lot && t('visitDose.lot', { lot }),
  );
}
