import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { EditButton } from '../../components/common/EditButton';
import { Row } from '../../components/common/Layout';
import { ScrollContent } from '../../components/common/Screen';
import { FieldValues } from '../../components/Form/FieldValues';
import { listRecords, type Chart } from '../../domain/chart';
import { isAdult, listChartSections } from '../../domain/collections/history/questions';
import { useToday } from '../../hooks/useNow';
import { useCanWrite } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { AllergiesCard } from './components/AllergiesCard';
import { HistoryReviewNotice } from './components/HistoryReviewNotice';
import { MedicationsCard } from './components/MedicationsCard';
import { SafetyScreeningCard } from './components/SafetyScreeningCard';

export function HistoryTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const canWrite = useCanWrite('healthHistories');
  const { client } = chart;
  const [history] = listRecords(chart, 'healthHistories');
  return (
    <ScrollContent>
      <HistoryReviewNotice chart={chart} />
      <Row gap="md" wrap align="stretch">
        <AllergiesCard chart={chart} />
        <MedicationsCard chart={chart} />
      </Row>
      {history &&
        listChartSections(client, history, today).map(({ key, titleKey, fields }) => (
          <Card
            key={key}
            title={t(titleKey)}
            gap="xs"
            action={
              canWrite && (
                <EditButton
                  label={t('history.editSection', { section: t(titleKey) })}
                  onPress={() =>
                    navigation.navigate(ROUTES.historyForm, { clientId: client.id, section: key })
                  }
                />
              )
            }
          >
            <FieldValues fields={fields} record={history} />
          </Card>
        ))}
      {canWrite && isAdult(client, today) && <SafetyScreeningCard clientId={client.id} />}
    </ScrollContent>
  );
}
