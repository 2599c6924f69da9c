import type { Chart, ChartRecords } from '../../src/domain/chart';
import type { Client, CollectionName, RecordOf } from '../../src/domain/records';

type PartialRecords = { [Name in CollectionName]?: Partial<RecordOf<Name>>[] };

/** A chart from partial records. The id of a record defaults to `<collection>-<index>`. */
export function buildChart(records: PartialRecords = {}, client: Partial<Client> = {}): Chart {
  const lists = Object.entries(records).map(([collection, list]) => [
    collection,
    list.map((record, index) => ({ id: `${collection}-${index}`, clientId: 'client', ...record })),
  ]);
  return {
    client: { id: 'client', type: 'prenatal', lastName: 'Brandt', ...client } as Client,
    records: Object.fromEntries(lists) as ChartRecords,
  };
}
