import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface PinChoice {
  title: string;
  /** A `PinPad` handler. */
  submitPin(pin: string): Promise<string | null>;
}

/** Asks for a new PIN twice, and calls `onChoose` when both entries match. */
export function usePinChoice(onChoose: (pin: string) => Promise<void>): PinChoice {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  return {
    title: t(firstEntry === null ? 'pin.chooseTitle' : 'pin.repeatTitle'),
    async submitPin(pin) {
      if (firstEntry === null) {
        setFirstEntry(pin);
        return null;
      }
      if (pin !== firstEntry) {
        setFirstEntry(null);
        return t('pin.mismatch');
      }
      await onChoose(pin);
      return null;
    },
  };
}
