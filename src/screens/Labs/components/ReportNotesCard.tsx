import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import type { LabReport } from '../../../domain/labs/types';

export function ReportNotesCard({ report }: { report: LabReport }): ReactElement | null {
  const { t } = useTranslation();
  return report.notes ? (
    <Card title={t('labReport.fields.notes')}>
      <Text selectable>{report.notes}</Text>
    </Card>
  ) : null;
}
