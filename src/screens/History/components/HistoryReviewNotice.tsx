import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useBaseServices } from '../../../contexts/ServicesContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { listRecords, type Chart } from '../../../domain/chart';
import { toInstant } from '../../../domain/dates';
import { getHistoryReviewStatus } from '../../../domain/historyReview';
import { buildUpdate } from '../../../domain/mutations';
import { useAction } from '../../../hooks/useAction';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

export function HistoryReviewNotice({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const workspace = useWorkspace();
  const { clock } = useBaseServices();
  const canWrite = useCanWrite('healthHistories');
  const [history] = listRecords(chart, 'healthHistories');
  const status = getHistoryReviewStatus(chart);
  const review = useAction(() =>
    workspace.write([
      buildUpdate('healthHistories', history, { reviewedAt: toInstant(clock.now()) }),
    ]),
  );
  if (status === 'reviewed' && history.reviewedAt) {
    const date = formatter.formatDay(history.reviewedAt);
    return <Notice tone="success" message={t('history.reviewedOn', { date })} />;
  }
  const action = history ? (
    <Button label={t('history.markReviewed')} variant="text" onPress={review.run} />
  ) : (
    <Button
      label={t('history.enter')}
      variant="text"
      onPress={() => navigation.navigate(ROUTES.historyForm, { clientId: chart.client.id })}
    />
  );
  return (
    <Notice
      tone={history ? 'warning' : 'primary'}
      message={t(`history.${status}`)}
      action={canWrite && action}
    />
  );
}
