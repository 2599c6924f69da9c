import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../../components/Chart/ChartLoader';
import { Screen } from '../../../components/common/Screen';
import { MissingRecord } from '../../../components/Record/MissingRecord';
import { StackHeader } from '../../../components/Shell/StackHeader';
import { findRecord, type Amended, type Chart } from '../../../domain/chart';
import { getCollection } from '../../../domain/collections/registry';
import {
  buildBirthChart,
  listEpisodeRecords,
  type BirthChart,
  type LaborChart,
} from '../../../domain/labor/birthChart';
import type { RecordOf } from '../../../domain/records';

type BirthCollection = 'labors' | 'newborns' | 'transfers';

interface Props<Name extends BirthCollection> {
  clientId: string;
  collection: Name;
  recordId: string;
  /** Keeps the last state when the record is deleted, so that an open form can still save. */
  outlivesDeletion?: boolean;
  children(birth: BirthChart, record: Amended<RecordOf<Name>>): ReactNode;
}

/** Loads a labor, newborn or transfer together with the birth records of its episode. */
export function BirthLoader<Name extends BirthCollection>(props: Props<Name>): ReactElement {
  return (
    <ChartLoader clientId={props.clientId} outlivesDeletion={props.outlivesDeletion}>
      {chart => <LoadedChart {...props} chart={chart} />}
    </ChartLoader>
  );
}

function LoadedChart<Name extends BirthCollection>({
  chart,
  collection,
  recordId,
  outlivesDeletion,
  children,
}: Props<Name> & { chart: Chart }): ReactNode {
  const { t } = useTranslation();
  const current = useMemo(() => {
    const episodeId = findRecord<BirthCollection>(chart, collection, recordId)?.episodeId;
    const episode = findRecord(chart, 'episodes', episodeId);
    const records = episode ? listEpisodeRecords(chart, collection, episode.id) : [];
    const record = records.find(({ id }) => id === recordId);
    const laborId = collection === 'labors' ? recordId : undefined;
    return episode && record && { record, birth: buildBirthChart(chart, episode, laborId) };
  }, [chart, collection, recordId]);
  const [last, setLast] = useState(current);
  if (outlivesDeletion && current && current !== last) {
    setLast(current);
  }
  const loaded = current ?? (outlivesDeletion ? last : undefined);
  return loaded ? (
    children(loaded.birth, loaded.record)
  ) : (
    <Screen header={<StackHeader title={t(getCollection(collection).labelKey)} />}>
      <MissingRecord />
    </Screen>
  );
}

export function LaborLoader({
  laborId,
  children,
  ...props
}: Pick<Props<'labors'>, 'clientId' | 'outlivesDeletion'> & {
  laborId: string;
  children(birth: LaborChart): ReactNode;
}): ReactElement {
  return (
    <BirthLoader {...props} collection="labors" recordId={laborId}>
      {(birth, labor) => children({ ...birth, labor })}
    </BirthLoader>
  );
}
