import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Stepper } from '../../../components/common/Stepper';
import { FormSections } from '../../../components/Form/FormSections';
import { useFormValues } from '../../../components/Form/useFieldForm';
import type { RecordForm } from '../../../components/Record/useRecordForm';
import { useFormatter } from '../../../contexts/RegionalContext';
import { listRecords } from '../../../domain/chart';
import {
  NEWBORN_BIRTH_SECTION,
  NEWBORN_COMPLICATIONS_SECTION,
  NEWBORN_EXAM_PATHS,
  NEWBORN_EXAM_SECTION,
  NEWBORN_MEASURES_SECTION,
} from '../../../domain/collections/labor/newborns';
import { APGAR_MINUTES, isApgarStarted } from '../../../domain/labor/apgar';
import type { BirthChart } from '../../../domain/labor/birthChart';
import type { Newborn } from '../../../domain/labor/types';
import { buildDocument, type PathValues } from '../../../domain/paths';
import { useLayoutClass } from '../../../styles/useLayoutClass';
import { ApgarChips } from './ApgarChips';
import { ApgarStep } from './ApgarStep';
import { ChecklistCard } from './ChecklistCard';
import { ChildClientCard } from './ChildClientCard';

const STEPS = ['birth', 'apgar', 'measures', 'exam', 'checklist'] as const;
export type NewbornStep = (typeof STEPS)[number];

/** A stillborn baby has no APGAR scores and no checklist. */
export function listNewbornSteps({ outcome }: Pick<Newborn, 'outcome'>): NewbornStep[] {
  return STEPS.filter(
    step => outcome !== 'stillbirth' || (step !== 'apgar' && step !== 'checklist'),
  );
}

interface Props {
  form: RecordForm;
  birth: BirthChart;
  newborn: Newborn;
  step: NewbornStep;
  onStepChange(step: NewbornStep): void;
}

export function NewbornSteps({
  form,
  birth,
  newborn,
  onStepChange,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompact = useLayoutClass() === 'compact';
  const values = useFormValues(form);
  const draft = { ...newborn, ...buildDocument(values) } as Newborn;
  const steps = listNewbornSteps(draft);
  const step = steps.includes(props.step) ? props.step : 'measures';
  const isDisabled = form.isReadOnly;
  const isBegun: Record<NewbornStep, boolean> = {
    birth: true,
    apgar: APGAR_MINUTES.some(minute => isApgarStarted(draft[`apgar${minute}`])),
    measures: draft.weightG != null,
    exam: NEWBORN_EXAM_PATHS.some(path => values[path] != null),
    checklist: listRecords(birth.chart, 'newbornChecklistItems').some(
      item => item.newbornId === newborn.id,
    ),
  };
  const isTimeCorrected =
    !newborn.isAttendedElsewhere && values.birthAt !== form.snapshot.baseValues.birthAt;
  const birthFields = NEWBORN_BIRTH_SECTION.fields.filter(
    ({ path }) => path !== 'birthTimeReason' || isTimeCorrected || newborn.birthTimeReason,
  );
  const getWeightHints = ({ weightG }: PathValues) => ({
    weightG: typeof weightG === 'number' ? formatter.formatBabyWeight(weightG) : undefined,
  });

  const blankExamPaths = NEWBORN_EXAM_PATHS.filter(path => values[path] == null);

  function markRemainingNormal(): void {
    form.setValues(Object.fromEntries(blankExamPaths.map(path => [path, 'normal'])));
  }

  return (
    <>
      <Card paddingX="xs" paddingY="md">
        <Stepper
          steps={steps.map(name => ({
            label: t(`newborn.steps.${name}`),
            isSkipped: !isBegun[name],
          }))}
          currentIndex={steps.indexOf(step)}
          onSelect={index => onStepChange(steps[index])}
          isDense={isCompact}
        />
        {step !== 'apgar' && isBegun.apgar && (
          <ApgarChips newborn={isDisabled ? newborn : draft} justify="center" />
        )}
      </Card>
      {step === 'birth' && (
        <FormSections form={form} sections={[{ fields: birthFields }]} isDisabled={isDisabled} />
      )}
      {step === 'apgar' && <ApgarStep form={form} scores={draft} isDisabled={isDisabled} />}
      {step === 'measures' && (
        <FormSections
          form={form}
          sections={[NEWBORN_MEASURES_SECTION]}
          getHints={getWeightHints}
          isDisabled={isDisabled}
        />
      )}
      {step === 'exam' && (
        <>
          {!isDisabled && (
            <Button
              label={t(isBegun.exam ? 'newborn.markRestNormal' : 'newborn.markAllNormal')}
              variant="secondary"
              isDisabled={blankExamPaths.length === 0}
              onPress={markRemainingNormal}
            />
          )}
          <FormSections
            form={form}
            sections={[NEWBORN_EXAM_SECTION, NEWBORN_COMPLICATIONS_SECTION]}
            isDisabled={isDisabled}
          />
        </>
      )}
      {step === 'checklist' && (
        <>
          <ChildClientCard birth={birth} newborn={isDisabled ? newborn : draft} />
          <ChecklistCard birth={birth} newborn={newborn} />
        </>
      )}
    </>
  );
}
