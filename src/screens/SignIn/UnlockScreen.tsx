import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { PinPad } from '../../components/common/PinPad';
import { EntryLayout } from '../../components/Session/EntryLayout';
import { usePinCheck } from '../../components/Session/usePinCheck';
import { useBackButton } from '../../hooks/useBackButton';
import type { Profile } from '../../services/session/profiles';
import { updatePreferences } from '../../shared/redux/preferencesSlice';
import { setSignInRequest, unlockProfile } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';

export function UnlockScreen({ profiles }: { profiles: Profile[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lastProfileId = useAppSelector(state => state.preferences.lastProfileId);
  const [isChoosing, setIsChoosing] = useState(false);
  const profile = profiles.find(({ id }) => id === lastProfileId) ?? profiles[0];
  const checkPin = usePinCheck(profile.id, () => dispatch(unlockProfile(profile)));
  // Without this, the back button would reach the navigator behind the lock screen.
  useBackButton(() => setIsChoosing(false));

  function chooseProfile(profileId: string): void {
    dispatch(updatePreferences({ lastProfileId: profileId }));
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <EntryLayout title={t('unlock.chooseUser')}>
        <DividedList>
          {profiles.map(({ id, userName, practiceName }) => (
            <ListRow
              key={id}
              leading={<Avatar name={userName} />}
              title={userName}
              subtitle={practiceName}
              onPress={() => chooseProfile(id)}
            />
          ))}
        </DividedList>
        <Button
          label={t('unlock.addUser')}
          variant="secondary"
          onPress={() => dispatch(setSignInRequest({}))}
        />
      </EntryLayout>
    );
  }
  return (
    <EntryLayout
      title={profile.userName}
      message={t('unlock.message', { practice: profile.practiceName })}
      links={
        <>
          <Button
            label={t('unlock.forgotPin')}
            variant="text"
            onPress={() => dispatch(setSignInRequest({ email: profile.email }))}
          />
          <Button
            label={t('unlock.switchUser')}
            variant="text"
            onPress={() => setIsChoosing(true)}
          />
        </>
      }
    >
      <PinPad onSubmit={checkPin} />
    </EntryLayout>
  );
}
