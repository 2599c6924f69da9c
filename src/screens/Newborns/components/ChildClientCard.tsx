import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import type { BirthChart } from '../../../domain/labor/birthChart';
import { deriveChildClientId } from '../../../domain/labor/ids';
import type { Newborn } from '../../../domain/labor/types';
import { getFullName } from '../../../domain/names';
import { useAction } from '../../../hooks/useAction';
import { useCanWrite } from '../../../queries/practice';
import { useRecord } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { useChildClientCreation } from '../useChildClientCreation';

/** Creates the baby's own client record, linked to the mother's, or opens it. */
export function ChildClientCard({
  birth,
  newborn,
}: {
  birth: BirthChart;
  newborn: Newborn;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCanWrite('newborns');
  const child = useRecord('clients', deriveChildClientId(newborn.id)).data;
  const createChildClient = useChildClientCreation(birth);
  const creation = useAction(() => createChildClient(newborn));
  if (child === undefined || (!child && !canWrite)) {
    return null;
  }
  return (
    <Card title={t('newborn.fields.childClientId')}>
      <Text color="textSecondary">
        {t(child ? 'newborn.chartExists' : 'newborn.chartExplanation', {
          name: child && getFullName(child),
          mother: getFullName(birth.chart.client),
        })}
      </Text>
      {child ? (
        <Button
          label={t('newborn.openChart')}
          variant="secondary"
          onPress={() => navigation.push(ROUTES.clientRecord, { clientId: child.id })}
        />
      ) : (
        <Button
          label={t('newborn.createChart')}
          icon={UserPlus}
          variant="secondary"
          onPress={creation.run}
        />
      )}
    </Card>
  );
}
