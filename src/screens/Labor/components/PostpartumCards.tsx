import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FieldValues } from '../../../components/Form/FieldValues';
import { RecordStatus } from '../../../components/Record/RecordStatus';
import { getCollection } from '../../../domain/collections/registry';
import { listEpisodeRecords, type LaborChart } from '../../../domain/labor/birthChart';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { NewbornCard } from '../../Newborns/components/NewbornCard';
import { useStageActions } from '../useStageActions';

/** The babies, then the third stage and the perineum. */
export function PostpartumCards({ birth }: { birth: LaborChart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCanWrite('postpartumRecords');
  const { recordBirth } = useStageActions(birth);
  const { chart, episode, labor } = birth;
  const record = listEpisodeRecords(chart, 'postpartumRecords', episode.id).find(
    ({ laborId }) => laborId === labor.id,
  );
  return (
    <>
      {birth.attendedNewborns.map(newborn => (
        <NewbornCard key={newborn.id} birth={birth} newborn={newborn} />
      ))}
      <Card title={t('postpartumRecord.name')} action={record && <RecordStatus record={record} />}>
        <FieldValues
          fields={getCollection('postpartumRecords').fields}
          record={birth.postpartumRecord ?? {}}
        />
        {(record || canWrite) && (
          <Button
            label={t(record ? 'postpartumRecord.open' : 'postpartumRecord.add')}
            variant="secondary"
            onPress={() =>
              navigation.navigate(ROUTES.postpartumRecord, {
                clientId: labor.clientId,
                laborId: labor.id,
              })
            }
          />
        )}
      </Card>
      {canWrite && !labor.signedOff && (
        <Button label={t('labor.anotherBabyBorn')} variant="secondary" onPress={recordBirth} />
      )}
    </>
  );
}
