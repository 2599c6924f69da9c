import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { LoadingState } from '../../components/common/States';
import { EntryLayout } from '../../components/Session/EntryLayout';
import { useSignOut } from '../../components/Session/useSignOut';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { describeErrorCode } from '../../services/formatting/errors';
import { useAppSelector } from '../../shared/redux/store';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile, scheduler } = useWorkspace();
  const { errorCode, isSyncing, pulledRecordCount } = useAppSelector(state => state.sync);
  const signOut = useSignOut();
  return (
    <EntryLayout
      title={profile.practiceName}
      message={t('sync.firstSync')}
      links={<Button label={t('account.signOut')} variant="text" onPress={signOut.run} />}
    >
      {errorCode && !isSyncing ? (
        <>
          <Notice tone="danger" message={describeErrorCode(t, errorCode)} />
          <Button label={t('common.retry')} onPress={() => scheduler.requestSync()} />
        </>
      ) : (
        <LoadingState message={t('sync.recordsReceived', { count: pulledRecordCount })} />
      )}
    </EntryLayout>
  );
}
