import { CommonActions, useNavigation } from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { Chart } from '../../domain/chart';
import { toInstant } from '../../domain/dates';
import { isHistoryDue } from '../../domain/paperwork/chartIntake';
import { listOutstandingDocuments } from '../../domain/paperwork/outstanding';
import { useAction, type Action } from '../../hooks/useAction';
import { useTemplates } from '../../queries/paperwork';
import { useCanWrite } from '../../queries/practice';
import { ROUTES } from '../../routes/types';
import { saveKiosk, type Kiosk } from '../../services/session/kiosk';
import { clearReturnClient, startKiosk } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';
import { useLayoutClass } from '../../styles/useLayoutClass';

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
  /** The record header's smaller form. Otherwise it fills a card's row. */
  isInHeader?: boolean;
}

/** With nothing outstanding it offers the history for review. An admin cannot write a history. */
export function HandOverButton({ chart, isInHeader }: Props): ReactElement | null {
  const { t } = useTranslation();
  const handOver = useHandOver(chart.client.id);
  const isCompact = useLayoutClass() === 'compact';
  const canWriteHistory = useCanWrite('healthHistories');
  const templates = useTemplates().data ?? [];
  const hasDocuments = listOutstandingDocuments(chart, templates).length > 0;
  const includesHistory = canWriteHistory && (isHistoryDue(chart) || !hasDocuments);
  if (!includesHistory && !hasDocuments) {
    return null;
  }
  const props = {
    label: t('kiosk.handOver'),
    icon: TabletSmartphone,
    onPress: () => handOver.run({ includesHistory }),
  };
  if (!isInHeader) {
    const isDue = hasDocuments || isHistoryDue(chart);
    return <Button {...props} variant={isDue ? 'primary' : 'secondary'} grow />;
  }
  return isCompact ? <IconButton {...props} /> : <Button {...props} variant="secondary" />;
}

export function HandOverHeaderAction({ chart }: { chart: Chart }): ReactElement {
  return <HandOverButton chart={chart} isInHeader />;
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
