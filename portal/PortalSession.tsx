import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, lazy, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../src/components/common/Button';
import { Card } from '../src/components/common/Card';
import { BandHeader } from '../src/components/common/Headers';
import { BoundedColumn } from '../src/components/common/Layout';
import { Screen } from '../src/components/common/Screen';
import { SegmentedControl } from '../src/components/common/SegmentedControl';
import { LoadingState, QueryState } from '../src/components/common/States';
import { AlertProvider } from '../src/contexts/AlertContext';
import { RegionalContext } from '../src/contexts/RegionalContext';
import { getFullName } from '../src/domain/names';
import { useAction } from '../src/hooks/useAction';
import { createQueryClient } from '../src/queries/queryClient';
import { ApiError } from '../src/services/api/client';
import { SIZE, SPACING } from '../src/styles/theme';
import { PortalChat } from './chat/PortalChat';
import { usePortalUnreadCount, type PortalConnection } from './chat/usePortalThread';
import { FormsPage } from './forms/FormsPage';
import { useOverview } from './forms/useOverview';
import { SERVER_URL, createPortalApi, logOut } from './services/accountApi';
import type { Overview } from './services/intakeApi';

const PortalIntake = lazy(() => import('./forms/PortalIntake'));

interface Props {
  token: string;
  onEnd(): void;
}

/** Each session has a query cache of its own, so nothing of hers outlives her sign-out. */
export function PortalSession({ token, onEnd }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [connection] = useState(() => {
    const api = createPortalApi(token);
    api.interceptors.response.use(undefined, error => {
      if (error instanceof ApiError && error.status === 401) {
        onEnd();
      }
      throw error;
    });
    return { api, serverUrl: SERVER_URL, token };
  });
  return (
    <QueryClientProvider client={queryClient}>
      <AlertProvider>
        <PortalPages connection={connection} onEnd={onEnd} />
      </AlertProvider>
    </QueryClientProvider>
  );
}

interface PagesProps {
  connection: PortalConnection;
  onEnd(): void;
}

function PortalPages({ connection, onEnd }: PagesProps): ReactElement {
  const query = useOverview(connection.api);
  const [intakeOptions, setIntakeOptions] = useState<{ includesHistory: boolean } | null>(null);
  const { timezone = 'UTC', units = 'us' } = query.data ?? {};
  const regionalSettings = useMemo(() => ({ timezone, units }), [timezone, units]);

  function closeIntake(): void {
    setIntakeOptions(null);
    query.refetch();
  }

  return (
    <RegionalContext value={regionalSettings}>
      <QueryState query={query}>
        {overview =>
          intakeOptions ? (
            <Suspense fallback={<LoadingState />}>
              <PortalIntake
                {...intakeOptions}
                api={connection.api}
                intake={overview.intake}
                onClose={closeIntake}
              />
            </Suspense>
          ) : (
            <PortalHome
              connection={connection}
              overview={overview}
              onStart={setIntakeOptions}
              onEnd={onEnd}
            />
          )
        }
      </QueryState>
    </RegionalContext>
  );
}

interface HomeProps extends PagesProps {
  overview: Overview;
  onStart(options: { includesHistory: boolean }): void;
}

function PortalHome({ connection, overview, onStart, onEnd }: HomeProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'forms' | 'messages'>('forms');
  const unreadCount = usePortalUnreadCount(connection);
  // The browser forgets the token even when the server cannot be told.
  const signOut = useAction(() => logOut(connection.api).finally(onEnd));
  const messagesLabel = t(unreadCount > 0 ? 'portal.unreadMessages' : 'portal.messages', {
    unreadCount,
  });
  const header = (
    <BandHeader
      title={overview.intake.practiceName}
      subtitle={getFullName(overview.intake.client)}
      actions={<Button label={t('portal.signOut')} variant="onBand" onPress={signOut.run} />}
    >
      <BoundedColumn $maxWidth={SIZE.formWidth - 2 * SPACING.lg}>
        <Card padding="xs">
          <SegmentedControl
            label={t('portal.title')}
            options={[
              { value: 'forms', label: t('portal.forms') },
              { value: 'messages', label: messagesLabel },
            ]}
            value={tab}
            onChange={setTab}
          />
        </Card>
      </BoundedColumn>
    </BandHeader>
  );
  return (
    <Screen header={header}>
      {tab === 'forms' ? (
        <FormsPage api={connection.api} overview={overview} onStart={onStart} />
      ) : (
        <PortalChat {...connection} />
      )}
    </Screen>
  );
}
