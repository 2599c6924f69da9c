import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { RecordStatus } from '../../../components/Record/RecordStatus';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { Amended } from '../../../domain/chart';
import type { BirthChart } from '../../../domain/labor/birthChart';
import type { Newborn } from '../../../domain/labor/types';
import { ROUTES, useAppNavigation, type RootStackParamList } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import {
  formatNewbornName,
  formatRecordValue,
  listApgarResults,
} from '../../../services/formatting/labor';
import { ApgarChips } from './ApgarChips';

/** A baby's main facts, with the ways into the newborn record. */
export function NewbornCard({
  birth,
  newborn,
}: {
  birth: BirthChart;
  newborn: Amended<Newborn>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const hasApgar = listApgarResults(formatter, newborn).length > 0;
  const paths = [
    'birthAt',
    'sex',
    'weightG',
    ...((newborn.outcome ?? 'live') === 'live' ? [] : ['outcome']),
  ];
  const openStep = (step: RootStackParamList['Newborn']['step']): void =>
    navigation.navigate(ROUTES.newborn, {
      clientId: newborn.clientId,
      newbornId: newborn.id,
      step,
    });
  return (
    <Card
      title={formatNewbornName(formatter, birth, newborn)}
      action={<RecordStatus record={newborn} />}
      gap="sm"
    >
      <Text>
        {joinParts(...paths.map(path => formatRecordValue(formatter, 'newborns', newborn, path)))}
      </Text>
      {hasApgar && <ApgarChips newborn={newborn} />}
      <Row gap="sm" wrap>
        {newborn.outcome !== 'stillbirth' && (
          <>
            <Button
              label={t('apgar.name')}
              variant={hasApgar || newborn.signedOff ? 'secondary' : 'primary'}
              grow
              onPress={() => openStep('apgar')}
            />
            <Button
              label={t('newborn.steps.checklist')}
              variant="secondary"
              grow
              onPress={() => openStep('checklist')}
            />
          </>
        )}
        <Button
          label={t('newborn.open')}
          variant="secondary"
          grow
          onPress={() => openStep('birth')}
        />
      </Row>
    </Card>
  );
}
