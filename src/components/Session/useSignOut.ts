import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAction, type Action } from '../../hooks/useAction';
import { logOut } from '../../services/api/auth';
import { createApiClient } from '../../services/api/client';
import { countOutboxItems } from '../../services/database/outbox';
import { loadToken, removeProfiles } from '../../services/session/profiles';
import { setProfiles } from '../../shared/redux/sessionSlice';
import { useAppDispatch } from '../../shared/redux/store';

/** Unsynced work stays in the encrypted outbox and is sent after the next sign-in. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const dispatch = useAppDispatch();
  const { secureStorage, transport } = useServices();
  const { profile, database } = useWorkspace();
  return useAction(async () => {
    const { pendingCount, failedCount } = await countOutboxItems(database);
    const count = pendingCount + failedCount;
    const isConfirmed = await showAlert({
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutUnsynced', { count }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (!isConfirmed) {
      return;
    }
    const api = createApiClient(
      transport,
      profile.serverUrl,
      await loadToken(secureStorage, profile),
    );
    // Offline the token is erased all the same, and its session expires unused.
    logOut(api).catch(() => undefined);
    dispatch(setProfiles(await removeProfiles(secureStorage, ({ id }) => id === profile.id)));
  });
}
