import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import type { StepGuard } from '../../src/components/Intake/IntakeHeader';

interface Props {
  guard: StepGuard;
  onClose(): void;
}

/**
 * Guards Close, the browser's Back, a reload and closing the tab. The browser stores no health data,
 * so input that the server has not received is lost with the page.
 */
export function IntakeCloseButton({ guard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const handlePopState = useEffectEvent(async () => {
    if (await guard.confirmLeave()) {
      onClose();
    } else {
      history.pushState(null, '');
    }
  });
  const handleBeforeUnload = useEffectEvent((event: BeforeUnloadEvent) => {
    if (guard.hasUnsavedInput()) {
      event.preventDefault();
    }
  });
  useEffect(() => {
    const listeners = new AbortController();
    const { signal } = listeners;
    window.addEventListener('popstate', () => handlePopState(), { signal });
    window.addEventListener('beforeunload', event => handleBeforeUnload(event), { signal });
    return () => listeners.abort();
  }, []);
  return <Button label={t('common.close')} variant="text" onPress={() => history.back()} />;
}
