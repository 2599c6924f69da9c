import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../components/common/PinPad';
import { EntryLayout } from '../../components/Session/EntryLayout';

interface Props {
  onChoose(pin: string): Promise<void>;
  links: ReactNode;
}

export function PinSetupScreen({ onChoose, links }: Props): ReactElement {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<string | null> {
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
  }

  return (
    <EntryLayout
      title={t(firstEntry === null ? 'pin.chooseTitle' : 'pin.repeatTitle')}
      message={t('pin.purpose')}
      links={links}
    >
      <PinPad onSubmit={submitPin} />
    </EntryLayout>
  );
}
