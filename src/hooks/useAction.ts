import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../contexts/AlertContext';
import { useBaseServices } from '../contexts/ServicesContext';
import { ApiError } from '../services/api/client';
import { UserFacingError, describeError } from '../services/formatting/errors';

export interface Action<Arguments extends unknown[]> {
  run(...parameters: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps a button's work: ignores a second tap while it runs and shows a failure in an alert. */
export function useAction<Arguments extends unknown[]>(
  work: (...parameters: Arguments) => Promise<unknown>,
  onError?: (message: string) => void,
): Action<Arguments> {
  const { t } = useTranslation();
  const { crashReporter } = useBaseServices();
  const showAlert = useShowAlert();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...parameters: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await work(...parameters);
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof UserFacingError)) {
        crashReporter.report(error);
      }
      const message = describeError(t, error);
      if (onError) {
        onError(message);
      } else {
        showAlert({ title: t('common.failed'), message });
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return { run, isRunning };
}
