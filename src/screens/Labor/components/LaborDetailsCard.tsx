import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { FieldValues } from '../../../components/Form/FieldValues';
import { RecordStatus } from '../../../components/Record/RecordStatus';
import { LABOR_DETAIL_FIELDS } from '../../../domain/collections/labor/labors';
import { getLaborStatus, type LaborChart } from '../../../domain/labor/birthChart';
import { ROUTES, useAppNavigation } from '../../../routes/types';

interface Props {
  birth: LaborChart;
  /** Absent when the user cannot chart. */
  onStop?(): void;
}

export function LaborDetailsCard({ birth: { labor }, onStop }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isActive = getLaborStatus(labor) === 'active';
  return (
    <Card title={t('labor.detailsTitle')} action={<RecordStatus record={labor} />}>
      <FieldValues fields={LABOR_DETAIL_FIELDS} record={labor} />
      {onStop && (
        <Text variant="label" color="textSecondary">
          {t('labor.stageHint')}
        </Text>
      )}
      <Row gap="sm" wrap>
        <Button
          label={t(onStop && !isActive ? 'labor.reviewAndSign' : 'labor.openDetails')}
          variant="secondary"
          grow
          onPress={() =>
            navigation.navigate(ROUTES.laborDetails, {
              clientId: labor.clientId,
              laborId: labor.id,
            })
          }
        />
        {onStop && isActive && (
          <Button label={t('labor.stop')} variant="secondary" grow onPress={onStop} />
        )}
      </Row>
    </Card>
  );
}
