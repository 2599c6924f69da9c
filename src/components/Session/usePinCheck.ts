import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { verifyPin } from '../../services/session/pin';

/** Returns a `PinPad` handler that calls `onCorrect` for the profile's PIN. */
export function usePinCheck(
  profileId: string,
  onCorrect: () => void,
): (pin: string) => Promise<string | null> {
  const { t } = useTranslation();
  const services = useServices();
  return async pin => {
    const result = await verifyPin(services, profileId, pin);
    if (result.isCorrect) {
      onCorrect();
      return null;
    }
    const seconds = Math.ceil(result.retryDelayMs / 1000);
    if (seconds === 0) {
      return t('pin.incorrect');
    }
    return seconds > 90
      ? t('pin.waitMinutes', { minutes: Math.ceil(seconds / 60) })
      : t('pin.waitSeconds', { seconds });
  };
}
