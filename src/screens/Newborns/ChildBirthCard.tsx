import type { ReactElement } from 'react';
import type { SlotProps } from '../../contexts/AreasContext';
import { findRecord, listRecords } from '../../domain/chart';
import { buildBirthChart } from '../../domain/labor/birthChart';
import { deriveChildClientId } from '../../domain/labor/ids';
import { useChart } from '../../queries/records';
import { NewbornCard } from './components/NewbornCard';

/** In a baby's own chart: the newborn record, which is part of the mother's. */
export function ChildBirthCard({ chart }: SlotProps['demographicsSections']): ReactElement | null {
  const motherChart = useChart(chart.client.motherClientId ?? '').data;
  const record =
    motherChart &&
    listRecords(motherChart, 'newborns').find(
      ({ id }) => deriveChildClientId(id) === chart.client.id,
    );
  const episode = record && findRecord(motherChart, 'episodes', record.episodeId);
  if (!episode) {
    return null;
  }
  const birth = buildBirthChart(motherChart, episode);
  const newborn = birth.newborns.find(({ id }) => id === record.id);
  return newborn ? <NewbornCard birth={birth} newborn={newborn} /> : null;
}
