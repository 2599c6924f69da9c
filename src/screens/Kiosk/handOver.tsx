import { CommonActions, useNavigation } from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { Chart } from '../../domain/chart';
import { toInstant } from '../../domain/dates';
import { isHistoryDue } from '../../domain/paperwork/chartIntake';
import { useAction, type Action } from '../../hooks/useAction';
import { useCanWrite } from '../../queries/practice';
import { ROUTES } from '../../routes/types';
import { saveKiosk, type Kiosk } from '../../services/session/kiosk';
import { clearReturnClient, startKiosk } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';

export function useHandOver(
  clientId: string,
): Action<[scope: Pick<Kiosk, 'includesHistory' | 'templateId'>]> {
  const services = useServices();
  const { profile } = useWorkspace();
  const dispatch = useAppDispatch();
  return useAction(async scope => {
    const startedAt = toInstant(services.clock.now());
    const { id: profileId, signedInAt } = profile;
    const kiosk = { ...scope, profileId, signedInAt, clientId, startedAt };
    await saveKiosk(services, kiosk);
    dispatch(startKiosk(kiosk));
  });
}

interface Props {
  chart: Chart;
  hasDocuments: boolean;
}

/** With nothing outstanding it offers the history for review. An admin cannot write a history. */
export function HandOverButton({ chart, hasDocuments }: Props): ReactElement | null {
  const { t } = useTranslation();
  const handOver = useHandOver(chart.client.id);
  const includesHistory = useCanWrite('healthHistories') && (isHistoryDue(chart) || !hasDocuments);
  return includesHistory || hasDocuments ? (
    <Button
      label={t('kiosk.handOver')}
      icon={TabletSmartphone}
      onPress={() => handOver.run({ includesHistory })}
      grow
    />
  ) : null;
}

/** Opens the client's documents when the navigator comes back after the kiosk. */
export function KioskReturn(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const clientId = useAppSelector(state => state.session.returnClientId);
  useEffect(() => {
    if (clientId) {
      navigation.dispatch(
        CommonActions.navigate(ROUTES.clientRecord, { clientId, tab: 'documents' }),
      );
      dispatch(clearReturnClient());
    }
  }, [clientId, dispatch, navigation]);
  return null;
}
