import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { updatePreferences } from '../../shared/redux/preferencesSlice';
import { requestLock, setSignInRequest } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { DividedList, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { useSignOut } from './useSignOut';

/** Lock, switch user, switch practice and sign out. */
export function SessionCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <Card paddingY="xs" gap="none">
      <DividedList>
        <ListRow icon={Lock} title={t('account.lock')} onPress={() => dispatch(requestLock())} />
        <ListRow
          icon={ArrowLeftRight}
          title={t('account.switchPractice')}
          onPress={() => setIsSwitching(true)}
        />
        <ListRow icon={LogOut} title={t('account.signOut')} onPress={signOut.run} />
      </DividedList>
      {isSwitching && <PracticeSwitchSheet onClose={() => setIsSwitching(false)} />}
    </Card>
  );
}

function PracticeSwitchSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile } = useWorkspace();
  const profiles = useAppSelector(state => state.session.profiles) ?? [];

  function switchTo(profileId: string): void {
    onClose();
    dispatch(updatePreferences({ lastProfileId: profileId }));
    dispatch(requestLock());
  }

  function addPractice(): void {
    onClose();
    dispatch(setSignInRequest({ email: profile.email }));
  }

  return (
    <Sheet
      title={t('account.switchPractice')}
      onClose={onClose}
      footer={<Button label={t('account.addPractice')} variant="secondary" onPress={addPractice} />}
    >
      <DividedList>
        {profiles
          .filter(({ email }) => email.toLowerCase() === profile.email.toLowerCase())
          .map(({ id, practiceName }) => (
            <ListRow
              key={id}
              leading={<Avatar name={practiceName} />}
              title={practiceName}
              trailing={id === profile.id && <Chip label={t('account.currentPractice')} />}
              onPress={id === profile.id ? undefined : () => switchTo(id)}
            />
          ))}
      </DividedList>
    </Sheet>
  );
}
