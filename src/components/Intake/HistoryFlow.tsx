import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFields } from '../../domain/fields/definition';
import { checkChecklists } from '../../domain/collections/history/questions';
import { listHistorySteps, type HistoryStep } from '../../domain/paperwork/historySteps';
import type { Intake, IntakeActions } from '../../domain/paperwork/intake';
import { flattenDocument } from '../../domain/paths';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useToday } from '../../hooks/useNow';
import { SIZE } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Screen, ScrollContent } from '../common/Screen';
import { Text } from '../common/Text';
import { FormProblemSummary } from '../Form/FormProblemSummary';
import { FormSections } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';
import { EntryListCard } from './EntryListCard';
import { ProgressBars, type StepGuard } from './IntakeHeader';
import { useAnswerAutosave } from './useAnswerAutosave';

interface Props {
  renderHeader(guard: StepGuard): ReactNode;
  intake: Intake;
  actions: IntakeActions;
  onDone(): void;
}

/** The health history, a few sections at a time. It resumes at the step that she left. */
export function HistoryFlow({ intake, actions, ...props }: Props): ReactElement {
  const today = useToday();
  const [steps] = useState(() => listHistorySteps(intake.client, today));
  const [index, setIndex] = useState(Math.min(intake.historyStepIndex, steps.length - 1));
  // She can take back what she added in this sitting, and nothing else.
  const [removableIds, setRemovableIds] = useState<string[]>([]);
  return (
    <HistoryStepScreen
      key={index}
      {...props}
      intake={intake}
      actions={actions}
      step={steps[index]}
      index={index}
      count={steps.length}
      onIndexChange={setIndex}
    >
      {steps[index].lists.map(collection => (
        <EntryListCard
          key={collection}
          collection={collection}
          intake={intake}
          actions={actions}
          removableIds={removableIds}
          onAdded={id => setRemovableIds(ids => [...ids, id])}
        />
      ))}
    </HistoryStepScreen>
  );
}

interface StepProps extends Props {
  step: HistoryStep;
  index: number;
  count: number;
  onIndexChange(index: number): void;
  children: ReactNode;
}

function HistoryStepScreen({
  renderHeader,
  intake,
  actions,
  step,
  index,
  count,
  onIndexChange,
  onDone,
  children,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const [model] = useState(() => ({
    fields: listFields(step.sections),
    baseValues: flattenDocument({ ...intake.client, answers: intake.answers }),
    rules: [checkChecklists],
  }));
  const form = useFieldForm(model);
  const confirmDiscard = useConfirmDiscard();
  const { saveAnswers, hasUnsavedInput, hasFailed } = useAnswerAutosave(form, actions);
  const move = useAction(async (nextIndex: number) => {
    if (!(await form.validate())) {
      return;
    }
    const isComplete = nextIndex === count;
    await saveAnswers({ stepIndex: isComplete ? 0 : nextIndex, isComplete });
    if (isComplete) {
      onDone();
    } else {
      onIndexChange(nextIndex);
    }
  });
  const confirmLeave = (): Promise<boolean> => saveAnswers().then(() => true, confirmDiscard);
  const context = intake.client.type === 'newborn' ? 'newborn' : undefined;

  const footer = (
    <>
      {index > 0 && (
        <Button label={t('common.back')} variant="secondary" onPress={() => move.run(index - 1)} />
      )}
      <Button
        label={t(index === count - 1 ? 'intake.finishHistory' : 'intake.next')}
        isBusy={move.isRunning}
        onPress={() => move.run(index + 1)}
        grow
      />
    </>
  );
  return (
    <Screen header={renderHeader({ confirmLeave, hasUnsavedInput })} footer={footer}>
      <ScrollContent maxWidth={SIZE.formWidth}>
        <Card gap="sm">
          <ProgressBars index={index} count={count} />
          <Column>
            <Text variant="label" color="textSecondary">
              {t('intake.part', { number: index + 1, total: count })}
            </Text>
            <Text variant="title" role="heading">
              {t(`intake.steps.${step.key}.title`, { context })}
            </Text>
            <Text color="textSecondary">{t(`intake.steps.${step.key}.message`)}</Text>
          </Column>
        </Card>
        <FormSections form={form} sections={step.sections} />
        {children}
      </ScrollContent>
      <FormProblemSummary form={form} />
      {hasFailed && <Notice isStrip tone="warning" message={t('intake.notSaved')} />}
    </Screen>
  );
}
