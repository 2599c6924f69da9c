import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useRegionalSettings } from '../../contexts/RegionalContext';
import { useBaseServices } from '../../contexts/ServicesContext';
import { toInstant } from '../../domain/dates';
import { evaluateForm } from '../../domain/fields/form';
import { buildHistoryUpdate } from '../../domain/paperwork/historySteps';
import type { HistoryUpdate, IntakeActions } from '../../domain/paperwork/intake';
import { filterValues, pickChangedValues } from '../../domain/paths';
import { TaskQueue } from '../../services/TaskQueue';
import type { FieldForm } from '../Form/useFieldForm';

const AUTOSAVE_DELAY_MS = 1500;

interface AnswerAutosave {
  /** Saves the valid answers that changed, together with `progress`. */
  saveAnswers(progress?: HistoryUpdate): Promise<void>;
  hasUnsavedInput(): boolean;
  hasFailed: boolean;
}

/** Saves after a pause in typing, when the app leaves the foreground and when the step closes. */
export function useAnswerAutosave(form: FieldForm, actions: IntakeActions): AnswerAutosave {
  const { clock } = useBaseServices();
  const settings = useRegionalSettings();
  const savedValues = useRef(form.model.baseValues);
  const [queue] = useState(() => new TaskQueue());
  const [hasFailed, setHasFailed] = useState(false);
  const { hookForm } = form;

  const evaluateInputs = (): ReturnType<typeof evaluateForm> =>
    evaluateForm(form.model, hookForm.getValues(), { ...settings, now: toInstant(clock.now()) });
  const hasUnsavedInput = (): boolean =>
    Object.keys(pickChangedValues(savedValues.current, evaluateInputs().values)).length > 0;

  function saveAnswers(progress?: HistoryUpdate): Promise<void> {
    const { values, problems } = evaluateInputs();
    return queue.run(async () => {
      const changes = filterValues(
        pickChangedValues(savedValues.current, values),
        path => !(path in problems),
      );
      if (progress || Object.keys(changes).length > 0) {
        // An answer that returns to "not recorded" is undefined, which JSON would omit.
        const patch = Object.entries(changes).map(([path, value]) => [path, value ?? null]);
        await actions.saveHistory({
          ...buildHistoryUpdate(Object.fromEntries(patch)),
          ...progress,
        });
        savedValues.current = { ...savedValues.current, ...changes };
      }
      setHasFailed(false);
    });
  }

  const saveInBackground = useEffectEvent(() => {
    saveAnswers().catch(() => setHasFailed(true));
  });
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = hookForm.subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(saveInBackground, AUTOSAVE_DELAY_MS);
      },
    });
    const appState = AppState.addEventListener('change', saveInBackground);
    return () => {
      unsubscribe();
      appState.remove();
      clearTimeout(timer);
      saveInBackground();
    };
  }, [hookForm]);

  return { saveAnswers, hasUnsavedInput, hasFailed };
}
