import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Intake, IntakeActions, IntakeTemplate } from '../../domain/paperwork/intake';
import type { DraftOptions } from '../Signing/useSigningForm';
import { DocumentStep } from './DocumentStep';
import { HistoryFlow } from './HistoryFlow';
import { IntakeHeader, type StepGuard } from './IntakeHeader';

interface Props extends DraftOptions {
  /** Its templates are read once, so that an edit elsewhere never changes a page being signed. */
  intake: Intake;
  includesHistory: boolean;
  actions: IntakeActions;
  renderExitButton(guard: StepGuard): ReactNode;
  onDone(): void;
}

/** The health history and then each document. There must be at least one of the two. */
export function IntakeFlow({
  intake,
  includesHistory,
  actions,
  initialDraft,
  onDraftChange,
  renderExitButton,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  // Null stands for the history.
  const [steps] = useState<(IntakeTemplate | null)[]>(() => [
    ...(includesHistory ? [null] : []),
    ...intake.templates,
  ]);
  const draftIndex = steps.findIndex(step => step && step.id === initialDraft?.templateId);
  const [stepIndex, setStepIndex] = useState(Math.max(draftIndex, 0));
  const [resumedDraft, setResumedDraft] = useState(draftIndex === -1 ? null : initialDraft);
  const [signedIds, setSignedIds] = useState<string[]>([]);
  const template = steps[stepIndex];
  const isOpen = (step: IntakeTemplate | null): boolean => !step || !signedIds.includes(step.id);

  /** An `index` of -1 ends the intake. */
  function openStep(index: number): void {
    setResumedDraft(null);
    onDraftChange?.(null);
    if (index === -1) {
      onDone();
    } else {
      setStepIndex(index);
    }
  }
  const advance = (): void =>
    openStep(steps.findIndex((step, index) => index > stepIndex && isOpen(step)));

  const renderHeader = (guard: StepGuard): ReactElement => (
    <IntakeHeader
      intake={intake}
      steps={steps.map(step => ({
        label: step?.name ?? t('history.name'),
        isSkipped: step !== null && isOpen(step),
      }))}
      stepIndex={stepIndex}
      exitButton={renderExitButton(guard)}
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
      initialDraft={resumedDraft}
      onDraftChange={onDraftChange}
      onBack={previousIndex === -1 ? undefined : () => openStep(previousIndex)}
      onSkip={advance}
      onSigned={() => {
        setSignedIds([...signedIds, template.id]);
        advance();
      }}
    />
  );
}
