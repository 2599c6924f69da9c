import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOnCall } from '../../queries/onCall';
import { SwitchRow } from './SwitchRow';

export function OnCallSwitch(): ReactElement {
  const { t } = useTranslation();
  const { backgroundConnection } = useServices();
  const { isOnCall, setOnCall } = useOnCall();
  const change = useAction(setOnCall);
  const activeKey = backgroundConnection ? 'onCall.inBackground' : 'onCall.onScreen';
  return (
    <SwitchRow
      label={t('onCall.title')}
      description={t(isOnCall ? activeKey : 'onCall.off')}
      isOn={isOnCall}
      onChange={change.run}
    />
  );
}
