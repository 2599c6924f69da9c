import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { Stepper } from '../../../components/common/Stepper';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useFormatter } from '../../../contexts/RegionalContext';
import {
  findOpenTransfer,
  getLaborStatus,
  hasUnbornBaby,
  type LaborChart,
} from '../../../domain/labor/birthChart';
import {
  STAGES,
  findStageEntry,
  findUndoTarget,
  getCurrentStage,
  type Stage,
} from '../../../domain/labor/stages';
import { useNow } from '../../../hooks/useNow';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { useLayoutClass } from '../../../styles/useLayoutClass';
import type { EntrySheets } from '../useEntrySheets';
import type { StageActions } from '../useStageActions';

const UNDO_TICK_MS = 5000;
const STEPPER_BASIS = { compact: '100%', medium: 380, expanded: 480 } as const;

interface Props {
  birth: LaborChart;
  canChart: boolean;
  actions: StageActions;
  sheets: EntrySheets;
}

export function StageCard({ birth, canChart, actions, sheets }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const showAlert = useShowAlert();
  const layoutClass = useLayoutClass();
  const { labor, entries, attendedNewborns, stageTimes } = birth;
  const currentStage = getCurrentStage(stageTimes);
  const currentIndex = STAGES.indexOf(currentStage);
  const isStopped = getLaborStatus(labor) === 'stopped';
  // A transfer closes the stages before the birth; the birth and the placenta can still happen.
  const isClosed = isStopped || findOpenTransfer(birth.transfers) !== undefined;
  const now = useNow(UNDO_TICK_MS);
  const undoTarget = isStopped
    ? null
    : findUndoTarget(labor, { entries, newborns: attendedNewborns }, now);

  function selectStage(stage: Stage): void {
    const entry = findStageEntry(entries, stage);
    if (entry) {
      sheets.openEntry(entry);
    } else if (stage === 'birth' && stageTimes.birth) {
      const newbornId = attendedNewborns[0].id;
      navigation.navigate(ROUTES.newborn, { clientId: labor.clientId, newbornId, step: 'birth' });
    } else if (!canChart) {
      showAlert({ title: t('labor.noStageTime') });
    } else if (STAGES.indexOf(stage) <= currentIndex) {
      sheets.openNew({ kind: 'stage', stage });
    } else if (isStopped || (isClosed && stage !== 'birth' && stage !== 'placenta')) {
      showAlert({ title: t('labor.stagesClosed') });
    } else if (stage === 'birth') {
      actions.recordBirth();
    } else if (stage === 'placenta' && !stageTimes.birth) {
      showAlert({ title: t('labor.birthFirst') });
    } else {
      actions.startStage(stage);
    }
  }

  const steps = STAGES.map((stage, index) => {
    const at = stageTimes[stage];
    const time = at && formatter.formatTime(at);
    const isRunning = index === currentIndex && !isClosed && index < STAGES.indexOf('birth');
    return {
      label: t(`laborEntry.fields.stageOptions.${stage}`),
      caption: time && isRunning && layoutClass !== 'compact' ? t('labor.since', { time }) : time,
      isSkipped: !at && stage !== 'early',
    };
  });
  const nextStage: Stage | undefined = STAGES[currentIndex + 1];
  const offersBirth = !isStopped && layoutClass === 'expanded' && hasUnbornBaby(birth);
  const offersNextStage = nextStage === 'placenta' ? !isStopped : !isClosed;

  return (
    <Card paddingX={layoutClass === 'compact' ? 'xs' : 'lg'} paddingY="md">
      <Row gap="sm" wrap>
        <Column basis={STEPPER_BASIS[layoutClass]}>
          <Stepper
            steps={steps}
            currentIndex={currentStage === 'placenta' ? STAGES.length : currentIndex}
            onSelect={index => selectStage(STAGES[index])}
            isDense={layoutClass !== 'expanded'}
          />
        </Column>
        {canChart && (
          <Row gap="sm" paddingX="sm" wrap basis={layoutClass === 'compact' ? '100%' : undefined}>
            {undoTarget && (
              <Button
                label={t('labor.undo')}
                icon={Undo}
                variant="text"
                onPress={() => actions.undo(undoTarget)}
              />
            )}
            {offersBirth && (
              <Button
                label={t('labor.babyBorn')}
                variant={nextStage === 'birth' ? 'primary' : 'secondary'}
                isLarge
                onPress={actions.recordBirth}
              />
            )}
            {nextStage && nextStage !== 'birth' && offersNextStage && (
              <Button
                label={t(`labor.startStage.${nextStage}`)}
                icon={ArrowRight}
                isBusy={actions.isAdvancing}
                isLarge
                grow
                onPress={() => actions.startStage(nextStage)}
              />
            )}
          </Row>
        )}
      </Row>
    </Card>
  );
}
