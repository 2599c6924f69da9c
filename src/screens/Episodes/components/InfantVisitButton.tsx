import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { BirthChart } from '../../../domain/labor/birthChart';
import { deriveChildClientId } from '../../../domain/labor/ids';
import { getBabyLetter, type Newborn } from '../../../domain/labor/types';
import { useAction } from '../../../hooks/useAction';
import { useRecord } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { formatBabyLabel } from '../../../services/formatting/labor';
import { useChildClientCreation } from '../../Newborns/useChildClientCreation';

interface Props {
  birth: BirthChart;
  newborn: Newborn;
}

/** Starts a visit in the baby's chart, and creates that chart first if it is missing. */
export function InfantVisitButton({ birth, newborn }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const clientId = newborn.childClientId ?? deriveChildClientId(newborn.id);
  const child = useRecord('clients', clientId).data;
  const createChildClient = useChildClientCreation(birth);
  const starting = useAction(async () => {
    if (child === null) {
      await createChildClient(newborn);
    }
    navigation.navigate(ROUTES.visit, { clientId, kind: 'postpartumInfant' });
  });
  const name =
    child?.firstName ??
    newborn.firstName ??
    formatBabyLabel(formatter, birth, getBabyLetter(newborn));
  return (
    <Button
      label={t('episode.infantVisit', { name })}
      icon={Baby}
      variant="secondary"
      isBusy={child === undefined}
      onPress={starting.run}
    />
  );
}
