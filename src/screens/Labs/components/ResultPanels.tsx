import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DividedList } from '../../../components/common/ListRow';
import { Touchable } from '../../../components/common/Touchable';
import { groupByPanel, listEarlierVersions, type Panel } from '../../../domain/labs/grouping';
import { getResultSeverity } from '../../../domain/labs/results';
import type { LabResult } from '../../../domain/labs/types';
import { ResultRow } from './ResultRow';

const ROW_PAGE_SIZE = 30;

interface Props {
  /** One report's results, with their superseded versions. */
  results: readonly LabResult[];
  onPress?(result: LabResult): void;
}

export function ResultPanels(props: Props): ReactElement {
  return (
    <>
      {groupByPanel(props.results).map(panel => (
        <PanelCard key={panel.name} {...props} panel={panel} />
      ))}
    </>
  );
}

function PanelCard({ panel, results, onPress }: Props & { panel: Panel }): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROW_PAGE_SIZE);
  // A flagged result is never among the hidden rows.
  const shown = panel.results.filter((result, index) => index < limit || getResultSeverity(result));
  const hiddenCount = panel.results.length - shown.length;
  return (
    <Card title={panel.name ?? t('labs.results')} gap="xs">
      <DividedList>
        {shown.map(result => {
          const earlierVersions = listEarlierVersions(result, results);
          const row = (
            <ResultRow key={result.id} result={result} earlierVersions={earlierVersions} />
          );
          return onPress ? (
            <Touchable key={result.id} onPress={() => onPress(result)}>
              {row}
            </Touchable>
          ) : (
            row
          );
        })}
      </DividedList>
      {hiddenCount > 0 && (
        <Button
          label={t('labs.moreResults', { count: hiddenCount })}
          variant="text"
          onPress={() => setLimit(limit * 4)}
        />
      )}
    </Card>
  );
}
