import Ambulance from 'lucide-react-native/icons/ambulance';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { findOpenTransfer, type BirthChart } from '../../domain/labor/birthChart';
import { buildTransfer, findNextTransferId } from '../../domain/labor/mutations';
import { getBabyLetter } from '../../domain/labor/types';
import { getFullName } from '../../domain/names';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { formatBabyLabel } from '../../services/formatting/labor';
import { useTimedAction } from '../Labor/useTimedAction';

/** Asks who transfers, records the decision and opens the transfer's screen. */
export function useTransferSheet(birth: BirthChart): {
  open(): void;
  element: ReactElement | null;
} {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const subjects = [
    { newbornId: undefined, label: t('transfer.mother') },
    ...birth.newborns
      .filter(newborn => newborn.outcome !== 'stillbirth')
      .map(newborn => ({
        newbornId: newborn.id,
        label: formatBabyLabel(formatter, birth, getBabyLetter(newborn)),
      })),
  ].map(subject => ({
    ...subject,
    transfer: findOpenTransfer(birth.transfers, subject.newbornId),
  }));

  function openTransfer(transferId: string): void {
    setIsOpen(false);
    navigation.navigate(ROUTES.transfer, { clientId: birth.episode.clientId, transferId });
  }

  const transferring = useTimedAction(async (decidedAt, newbornId?: string) => {
    await workspace.write([buildTransfer(birth, { newbornId, decidedAt })]);
    openTransfer(findNextTransferId(birth, newbornId));
  });

  const element = (
    <Sheet
      title={t('transfer.name')}
      subtitle={getFullName(birth.chart.client)}
      onClose={() => setIsOpen(false)}
    >
      <Text color="textSecondary">{t('transfer.explanation')}</Text>
      {subjects.map(({ newbornId, label, transfer }) => (
        <Button
          key={label}
          label={t(transfer ? 'transfer.openFor' : 'transfer.startFor', {
            subject: label.replace(/^./, letter => letter.toLowerCase()),
          })}
          icon={Ambulance}
          variant={transfer ? 'secondary' : 'dangerFilled'}
          isLarge
          onPress={() => (transfer ? openTransfer(transfer.id) : transferring.run(newbornId))}
        />
      ))}
    </Sheet>
  );
  const [{ transfer: motherTransfer }] = subjects;
  return {
    open: () =>
      subjects.length === 1 && motherTransfer ? openTransfer(motherTransfer.id) : setIsOpen(true),
    element: isOpen ? element : null,
  };
}
