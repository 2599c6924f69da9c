import { useIsFocused } from '@react-navigation/native';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chart } from '../../domain/chart';
import { useChart } from '../../queries/records';
import { useChartViewEvent } from '../Audit/useAccessEvents';
import { Screen } from '../common/Screen';
import { QueryState } from '../common/States';
import { MissingRecord } from '../Record/MissingRecord';
import { StackHeader } from '../Shell/StackHeader';

interface Props {
  clientId: string;
  hasBackButton?: boolean;
  /** Keeps the last chart when the client is deleted, so that an open form can still save. */
  outlivesDeletion?: boolean;
  children(chart: Chart): ReactNode;
}

/** Shows a loading, error or missing screen until the client's chart is available. */
export function ChartLoader({
  clientId,
  hasBackButton,
  outlivesDeletion,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  // A covered screen stays mounted, and would render again for each entry that is charted above it.
  const query = useChart(clientId, { skipsRendering: !useIsFocused() });
  const [lastChart, setLastChart] = useState(query.data);
  if (outlivesDeletion && query.data && query.data !== lastChart) {
    setLastChart(query.data);
  }
  const chart =
    query.data ?? (outlivesDeletion && lastChart?.client.id === clientId ? lastChart : null);
  useChartViewEvent(chart?.client.id);
  if (chart) {
    return <Fragment key={clientId}>{children(chart)}</Fragment>;
  }
  return (
    <Screen header={<StackHeader title={t('client.name')} hasBackButton={hasBackButton} />}>
      <QueryState query={query}>{() => <MissingRecord />}</QueryState>
    </Screen>
  );
}
