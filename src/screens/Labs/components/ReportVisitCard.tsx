import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { findRecord, listAmendedRecords, type Chart } from '../../../domain/chart';
import type { LabReport } from '../../../domain/labs/types';
import { buildUpdate } from '../../../domain/mutations';
import type { Visit } from '../../../domain/records';
import { useAction } from '../../../hooks/useAction';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

export function ReportVisitCard({
  chart,
  report,
}: {
  chart: Chart;
  report: LabReport;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { write } = useWorkspace();
  const canWrite = useCanWrite('labReports');
  const [isPicking, setIsPicking] = useState(false);
  const attached = findRecord(chart, 'visits', report.visitId);
  const visits = listAmendedRecords(chart, 'visits').filter(visit => !visit.isEnteredInError);
  const attachment = useAction(async (visitId: string | null) => {
    await write([buildUpdate('labReports', report, { visitId })]);
    setIsPicking(false);
  });
  const describeVisit = (visit: Visit): { title: string; subtitle: string } => ({
    title: formatter.formatDay(visit.date),
    subtitle: t(`visit.fields.kindOptions.${visit.kind}`),
  });

  const action = canWrite && visits.length > 0 && (
    <Button
      label={t(attached ? 'labReport.changeVisit' : 'labReport.attachToVisit')}
      variant="text"
      onPress={() => setIsPicking(true)}
    />
  );
  return (
    <Card title={t('labReport.fields.visitId')} action={action} gap="none">
      {attached ? (
        <ListRow
          {...describeVisit(attached)}
          onPress={() =>
            navigation.navigate(ROUTES.visit, { clientId: chart.client.id, visitId: attached.id })
          }
        />
      ) : (
        <Text color="textSecondary">{t('labReport.noVisit')}</Text>
      )}
      {isPicking && (
        <Sheet
          title={t('labReport.attachToVisit')}
          onClose={() => setIsPicking(false)}
          footer={
            attached && (
              <Button
                label={t('labReport.detach')}
                variant="secondary"
                onPress={() => attachment.run(null)}
              />
            )
          }
        >
          <DividedList>
            {visits.reverse().map(visit => (
              <ListRow
                key={visit.id}
                {...describeVisit(visit)}
                trailing={visit.id === attached?.id && <Icon icon={Check} />}
                onPress={() => attachment.run(visit.id)}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </Card>
  );
}
