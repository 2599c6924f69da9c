import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { QueryState } from '../../../components/common/States';
import type { SlotProps } from '../../../contexts/AreasContext';
import type { LabReport } from '../../../domain/labs/types';
import { getFullName } from '../../../domain/names';
import { useRecord, useRecords } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { ReportDetailsCard } from './ReportDetailsCard';
import { ReportNotesCard } from './ReportNotesCard';
import { ResultPanels } from './ResultPanels';

type Props = SlotProps['reviewItemActions'];

export function LabReviewActions({ item }: Props): ReactElement | null {
  const report = useRecord('labReports', item.kind === 'labResult' ? item.sourceId : null).data;
  return report ? <ReportReview key={report.id} report={report} /> : null;
}

function ReportReview({ report }: { report: LabReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const results = useRecords('labResults', { parentId: report.id });
  const client = useRecord('clients', report.clientId).data;
  return (
    <>
      {report.severity === 'critical' && (
        <Notice tone="danger" message={t('labReport.hasCritical')} />
      )}
      {client && (
        <Notice
          tone="success"
          message={t('labReport.filedUnder', { name: getFullName(client) })}
          action={
            <Button
              label={t('labReport.open')}
              variant="text"
              onPress={() =>
                navigation.navigate(ROUTES.labReport, { clientId: client.id, reportId: report.id })
              }
            />
          }
        />
      )}
      <ReportDetailsCard report={report} />
      <QueryState query={results}>{loaded => <ResultPanels results={loaded} />}</QueryState>
      <ReportNotesCard report={report} />
    </>
  );
}
