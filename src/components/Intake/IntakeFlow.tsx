import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Intake, IntakeActions, IntakeTemplate } from '../../domain/paperwork/intake';
import { DocumentStep } from './DocumentStep';
import { HistoryFlow } from './HistoryFlow';
import { IntakeHeader, type ConfirmLeave } from './IntakeHeader';

interface Props {
  /** Its templates are read once, so that an edit elsewhere never changes a page being signed. */
  intake: Intake;
  includesHistory: boolean;
  actions: IntakeActions;
  /** `confirmLeave` saves or asks, and resolves to whether the current step can be left. */
  renderExitButton(confirmLeave: ConfirmLeave): ReactNode;
  onDone(): void;
}

/** The health history and then each document. There must be at least one of the two. */
export function IntakeFlow({
  intake,
  includesHistory,
  actions,
  renderExitButton,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  // Null stands for the history.
  const [steps] = useState<(IntakeTemplate | null)[]>(() => [
    ...(includesHistory ? [null] : []),
    ...intake.templates,
  ]);
  const [stepIndex, setStepIndex] = useState(0);
  const [signedIds, setSignedIds] = useState<string[]>([]);
  const template = steps[stepIndex];
  const isOpen = (step: IntakeTemplate | null): boolean => !step || !signedIds.includes(step.id);

  function advance(): void {
    const nextIndex = steps.findIndex((step, index) => index > stepIndex && isOpen(step));
    if (nextIndex === -1) {
      onDone();
    } else {
      setStepIndex(nextIndex);
    }
  }

  const renderHeader = (confirmLeave: ConfirmLeave): ReactElement => (
    <IntakeHeader
      intake={intake}
      steps={steps.map(step => ({
        label: step?.name ?? t('history.name'),
        isSkipped: step !== null && isOpen(step),
      }))}
      stepIndex={stepIndex}
      exitButton={renderExitButton(confirmLeave)}
    />
  );
  if (!template) {
    return (
      <HistoryFlow renderHeader={renderHeader} intake={intake} actions={actions} onDone={advance} />
    );
  }
  const previousIndex = steps.slice(0, stepIndex).map(isOpen).lastIndexOf(true);
  return (
    <DocumentStep
      key={template.id}
      renderHeader={renderHeader}
      template={template}
      client={intake.client}
      actions={actions}
      onBack={previousIndex === -1 ? undefined : () => setStepIndex(previousIndex)}
      onSkip={advance}
      onSigned={() => {
        setSignedIds([...signedIds, template.id]);
        advance();
      }}
    />
  );
}
