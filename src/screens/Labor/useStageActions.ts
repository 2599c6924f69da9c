import { useTranslation } from 'react-i18next';
import { useDeleteRecord } from '../../components/Record/useDeleteRecord';
import { useShowAlert } from '../../contexts/AlertContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { LaborChart } from '../../domain/labor/birthChart';
import {
  buildEntryValues,
  buildNewborn,
  buildStageUndo,
  listUnusedBirthOrders,
} from '../../domain/labor/mutations';
import type { Stage, UndoTarget } from '../../domain/labor/stages';
import { buildCreate, buildUpdate, type Mutation } from '../../domain/mutations';
import { useAction } from '../../hooks/useAction';
import { UserFacingError } from '../../services/formatting/errors';
import { useTimedAction } from './useTimedAction';

/** The next stage's button appears under the finger, so it is inactive for this long. */
const DOUBLE_TAP_MS = 400;

export interface StageActions {
  isAdvancing: boolean;
  startStage(stage: Exclude<Stage, 'birth'>): void;
  recordBirth(): void;
  undo(target: UndoTarget): void;
  stopLabor(): void;
}

export function useStageActions(birth: LaborChart): StageActions {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showAlert = useShowAlert();
  const deleteRecord = useDeleteRecord();
  const formatter = useFormatter();

  async function writeStep(mutations: Mutation[]): Promise<void> {
    await workspace.write(mutations);
    await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
  }

  const starting = useTimedAction((at, stage: Stage) =>
    writeStep([buildCreate('laborEntries', buildEntryValues(birth, { kind: 'stage', stage, at }))]),
  );

  const recording = useTimedAction(async birthAt => {
    const [birthOrder] = listUnusedBirthOrders(birth);
    if (birthOrder === undefined) {
      throw new UserFacingError(t('labor.tooManyBabies'));
    }
    const previous = birth.newborns.at(-1);
    const isConfirmed =
      !previous ||
      (await showAlert({
        title: t('labor.anotherBabyTitle'),
        message: t('labor.anotherBabyMessage', {
          previousTime: formatter.formatTime(previous.birthAt),
          time: formatter.formatTime(birthAt),
        }),
        confirmLabel: t('labor.anotherBabyConfirm'),
      }));
    if (isConfirmed) {
      await writeStep([buildNewborn(birth, { birthOrder, birthAt })]);
    }
  });

  const undoing = useTimedAction((now, target: UndoTarget) =>
    target.stage === 'birth'
      ? deleteRecord('newborns', target.newborn, buildStageUndo(birth, [], now))
      : workspace.write(buildStageUndo(birth, target.entries, now)),
  );

  const stopping = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('labor.stopTitle'),
      message: t('labor.stopMessage'),
      confirmLabel: t('labor.stopConfirm'),
    });
    if (isConfirmed) {
      await workspace.write([buildUpdate('labors', birth.labor, { status: 'stopped' })]);
    }
  });

  return {
    isAdvancing: starting.isRunning || recording.isRunning,
    startStage: starting.run,
    recordBirth: recording.run,
    undo: undoing.run,
    stopLabor: stopping.run,
  };
}
