import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { useFormatter } from '../../contexts/RegionalContext';
import type { Amended } from '../../domain/chart';
import { NEWBORN_SECTIONS } from '../../domain/collections/labor/newborns';
import type { BirthChart } from '../../domain/labor/birthChart';
import { listNewbornRules } from '../../domain/labor/rules';
import type { Newborn } from '../../domain/labor/types';
import { getFullName } from '../../domain/names';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { formatNewbornName } from '../../services/formatting/labor';
import { BirthLoader } from '../Labor/components/BirthLoader';
import { NewbornSteps, listNewbornSteps, type NewbornStep } from './components/NewbornSteps';

export function NewbornScreen({ route }: ScreenProps<'Newborn'>): ReactElement {
  const { clientId, newbornId, step } = route.params;
  return (
    <BirthLoader clientId={clientId} collection="newborns" recordId={newbornId} outlivesDeletion>
      {(birth, newborn) => <NewbornForm birth={birth} newborn={newborn} initialStep={step} />}
    </BirthLoader>
  );
}

interface Props {
  birth: BirthChart;
  newborn: Amended<Newborn>;
  initialStep?: NewbornStep;
}

/** One form, shown step by step. A save stores every step and opens the next. */
function NewbornForm({ birth, newborn, initialStep = 'birth' }: Props): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const formatter = useFormatter();
  const [step, setStep] = useState(initialStep);
  const [saveCount, setSaveCount] = useState(0);
  const steps = listNewbornSteps(newborn);
  const nextStep: NewbornStep | undefined = steps[steps.indexOf(step) + 1];

  function continueAfterSave(): void {
    if (nextStep) {
      setStep(nextStep);
      setSaveCount(saveCount + 1);
    } else {
      closeScreen();
    }
  }

  return (
    <RecordFormScreen
      key={saveCount}
      collection="newborns"
      recordId={newborn.id}
      title={t('newborn.name')}
      subtitle={joinParts(
        formatNewbornName(formatter, birth, newborn),
        t('newborn.bornAt', {
          day: formatter.formatShortDay(newborn.birthAt),
          time: formatter.formatTime(newborn.birthAt),
        }),
      )}
      banner={
        <SafetyBanner
          chart={birth.chart}
          episode={birth.episode}
          caption={t('newborn.motherBanner', { name: getFullName(birth.chart.client) })}
        />
      }
      sections={NEWBORN_SECTIONS}
      renderFields={form => (
        <NewbornSteps
          form={form}
          birth={birth}
          newborn={newborn}
          step={step}
          onStepChange={setStep}
        />
      )}
      getRules={baseValues => listNewbornRules(birth, newborn, baseValues)}
      // A sign-off replaces the record, and the baby's chart can be created while the form is open.
      deriveValues={(_, isSigningOff) =>
        isSigningOff ? { childClientId: newborn.childClientId } : {}
      }
      allowsSignOff={!nextStep}
      saveLabel={t(nextStep ? 'newborn.saveAndContinue' : 'newborn.saveAndClose')}
      deleteLabel={step === 'birth' ? t('newborn.delete') : undefined}
      onSaved={continueAfterSave}
    />
  );
}
