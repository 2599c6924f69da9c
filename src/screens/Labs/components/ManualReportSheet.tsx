import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { LAB_REPORT_SECTIONS, LAB_RESULT_SECTIONS } from '../../../domain/collections/labs';
import { listFields, type FormSection } from '../../../domain/fields/definition';
import { createId } from '../../../domain/ids';
import { buildManualReport } from '../../../domain/labs/manualEntry';
import type { LabOrder } from '../../../domain/labs/types';
import { useNow } from '../../../hooks/useNow';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { getFlagHints } from './flagHints';

const SECTIONS: FormSection[] = [
  {
    fields: listFields(LAB_REPORT_SECTIONS).map(field =>
      field.path === 'title' ? { ...field, isRequired: false } : field,
    ),
  },
  ...LAB_RESULT_SECTIONS,
];

interface Props {
  clientId: string;
  order?: LabOrder;
  onClose(): void;
}

/** Enters a report with its first result, then opens the report for the others. */
export function ManualReportSheet({ clientId, order, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [reportId] = useState(createId);
  const now = useNow();
  return (
    <RecordFormSheet
      collection="labReports"
      defaults={{ clientId, labName: order?.labName, collectedAt: order?.collectedAt ?? now }}
      draftScope={order?.id}
      title={t('labs.enterResults')}
      subtitle={t('labs.enterResultsHint')}
      sections={SECTIONS}
      getHints={values => getFlagHints(t, values)}
      buildMutations={values => buildManualReport(reportId, values, order)}
      saveLabel={t('labResult.save')}
      onSaved={() => navigation.navigate(ROUTES.labReport, { clientId, reportId })}
      onClose={onClose}
    />
  );
}
