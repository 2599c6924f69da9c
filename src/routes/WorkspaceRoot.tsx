import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Column } from '../components/common/Layout';
import { ErrorState, LoadingState } from '../components/common/States';
import { ActivityContext } from '../contexts/ActivityContext';
import { AlertProvider } from '../contexts/AlertContext';
import { AreasContext, Slot } from '../contexts/AreasContext';
import { PdfServicesContext } from '../contexts/PdfServicesContext';
import { RegionalContext } from '../contexts/RegionalContext';
import { useServices } from '../contexts/ServicesContext';
import { WorkspaceContext } from '../contexts/WorkspaceContext';
import { DEFAULT_LOCK_TIMEOUT_MINUTES } from '../domain/collections/practices';
import { useAutoLock } from '../hooks/useAutoLock';
import { MembershipContext, useLoadedMembership } from '../queries/practice';
import { createQueryClient } from '../queries/queryClient';
import { useLastSyncAt } from '../queries/sync';
import { subscribeQueriesToChanges } from '../queries/useLocalQuery';
import { KioskScreen } from '../screens/Kiosk/KioskScreen';
import { FirstSyncScreen } from '../screens/Sync/FirstSyncScreen';
import { KIOSK_TIMEOUT_MINUTES } from '../services/session/kiosk';
import type { Profile } from '../services/session/profiles';
import { useAppSelector } from '../shared/redux/store';
import { AppNavigator } from './AppNavigator';
import { AREAS } from './areas';
import { useOpenWorkspace } from './useOpenWorkspace';

/** Each workspace has a query cache of its own, so no result outlives its user or practice. */
export function WorkspaceRoot({ profile }: { profile: Profile }): ReactElement {
  const { workspace, error, retry } = useOpenWorkspace(profile);
  const services = useServices();
  const kiosk = useAppSelector(state => state.session.kiosk);
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => workspace && subscribeQueriesToChanges(workspace.database, queryClient),
    [workspace, queryClient],
  );

  if (!workspace) {
    return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>
        <AreasContext value={AREAS}>
          <PdfServicesContext value={services}>
            <AlertProvider>
              <PracticeProviders>
                {/* The key discards an alert of the staff's, which can name another client. */}
                <AlertProvider key={kiosk ? 'kiosk' : 'staff'}>
                  {kiosk ? <KioskScreen kiosk={kiosk} /> : <AppNavigator />}
                </AlertProvider>
                <Slot name="workspaceTasks" props={{}} />
              </PracticeProviders>
            </AlertProvider>
          </PdfServicesContext>
        </AreasContext>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

function PracticeProviders({ children }: { children: ReactNode }): ReactElement {
  const membership = useLoadedMembership();
  const lastSyncAt = useLastSyncAt();
  const { timezone = 'UTC', units, lockTimeoutMinutes } = membership?.practice ?? {};
  const regionalSettings = useMemo(() => ({ timezone, units: units ?? 'us' }), [timezone, units]);
  const isKiosk = useAppSelector(state => state.session.kiosk !== null);
  const recordActivity = useAutoLock(
    isKiosk ? KIOSK_TIMEOUT_MINUTES : (lockTimeoutMinutes ?? DEFAULT_LOCK_TIMEOUT_MINUTES),
  );

  function observeTouch(): boolean {
    recordActivity();
    return false;
  }

  if (!membership || !lastSyncAt) {
    return lastSyncAt === null ? <FirstSyncScreen /> : <LoadingState />;
  }
  return (
    <MembershipContext value={membership}>
      <RegionalContext value={regionalSettings}>
        <ActivityContext value={recordActivity}>
          <Column grow onStartShouldSetResponderCapture={observeTouch}>
            {children}
          </Column>
        </ActivityContext>
      </RegionalContext>
    </MembershipContext>
  );
}
