import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../components/common/PinPad';
import { EntryLayout } from '../../components/Session/EntryLayout';
import { usePinChoice } from '../../components/Session/usePinChoice';

interface Props {
  onChoose(pin: string): Promise<void>;
  links: ReactNode;
}

export function PinSetupScreen({ onChoose, links }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, submitPin } = usePinChoice(onChoose);
  return (
    <EntryLayout title={title} message={t('pin.purpose')} links={links}>
      <PinPad onSubmit={submitPin} />
    </EntryLayout>
  );
}
