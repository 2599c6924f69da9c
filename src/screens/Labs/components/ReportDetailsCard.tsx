import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DetailList } from '../../../components/common/DetailList';
import { Row } from '../../../components/common/Layout';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { LabReport } from '../../../domain/labs/types';
import { ROUTES, useAppNavigation } from '../../../routes/types';

interface Props {
  report: LabReport;
  /** Further buttons. */
  children?: ReactNode;
}

/** Whom and what the lab says the report is about, and the lab's PDFs. */
export function ReportDetailsCard({ report, children }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const values = {
    patientName: [report.patientLastName, report.patientFirstName].filter(Boolean).join(', '),
    patientDob: report.patientDob && formatter.formatDate(report.patientDob),
    motherName: report.motherName,
    patientIdentifiers: report.patientIdentifiers?.join(', '),
    labName: report.labName,
    collectedAt: report.collectedAt && formatter.formatDateTime(report.collectedAt),
    receivedAt: report.receivedAt && formatter.formatDateTime(report.receivedAt),
    orderNumber: report.orderNumber,
    accession: report.accession,
  };
  const details = Object.entries(values).flatMap(([key, value]) =>
    value ? [{ label: t(`labReport.fields.${key}`), value }] : [],
  );
  const fileIds = [...(report.documentFileIds ?? [])].reverse();
  return (
    <Card title={t('labReport.details')}>
      <DetailList details={details} />
      {report.documentProblem && (
        <Notice
          tone="warning"
          message={t(`labReport.documentProblems.${report.documentProblem}`)}
        />
      )}
      {fileIds.length > 0 || children ? (
        <Row gap="sm" wrap>
          {fileIds.map((fileId, index) => (
            <Button
              key={fileId}
              label={t(index === 0 ? 'labReport.openPdf' : 'labReport.openEarlierPdf', {
                number: fileIds.length - index,
              })}
              icon={FileText}
              variant="secondary"
              onPress={() =>
                navigation.navigate(ROUTES.labDocument, { reportId: report.id, fileId })
              }
            />
          ))}
          {children}
        </Row>
      ) : null}
    </Card>
  );
}
