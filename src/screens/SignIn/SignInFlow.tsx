import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useServices } from '../../contexts/ServicesContext';
import type { Schemas } from '../../domain/records';
import { useBackButton } from '../../hooks/useBackButton';
import { UserFacingError } from '../../services/formatting/errors';
import { explainApiErrors } from '../../services/formatting/explainApiErrors';
import { setPin } from '../../services/session/pin';
import { saveProfile } from '../../services/session/profiles';
import {
  checkCredentials,
  enterPractice,
  type Credentials,
  type Login,
  type SignedInProfile,
} from '../../services/session/signIn';
import { updatePreferences } from '../../shared/redux/preferencesSlice';
import { setProfiles, setSignInRequest, unlockProfile } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';
import { CredentialsScreen } from './CredentialsScreen';
import { PinSetupScreen } from './PinSetupScreen';
import { PracticeChoiceScreen } from './PracticeChoiceScreen';

/** Password, then practice, then PIN. No token is stored until the PIN is set. */
export function SignInFlow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const hasProfiles = useAppSelector(state => Boolean(state.session.profiles?.length));
  const [login, setLogin] = useState<Login | null>(null);
  const [signedIn, setSignedIn] = useState<SignedInProfile | null>(null);

  async function submitCredentials(credentials: Credentials): Promise<void> {
    // Sign-in answers `forbidden` only to the password of a portal account.
    const checked = await explainApiErrors(checkCredentials(services, credentials), {
      forbidden: t('signIn.useThePortal', { url: `${credentials.serverUrl}/portal/` }),
    });
    const { practices } = checked;
    if (practices.length === 0) {
      throw new UserFacingError(t('signIn.noPractice'));
    }
    dispatch(updatePreferences({ serverUrl: credentials.serverUrl }));
    if (practices.length === 1) {
      await choosePractice(checked, practices[0]);
    } else {
      setLogin(checked);
    }
  }

  async function choosePractice(
    checked: Login,
    practice: Schemas['PracticeSummary'],
  ): Promise<void> {
    setSignedIn(await enterPractice(services, checked, practice));
  }

  async function finishSignIn({ profile, token }: SignedInProfile, pin: string): Promise<void> {
    await setPin(services, profile.id, pin);
    dispatch(setProfiles(await saveProfile(services.secureStorage, profile, token)));
    dispatch(updatePreferences({ lastProfileId: profile.id }));
    dispatch(unlockProfile(profile));
  }

  function restartSignIn(): void {
    setSignedIn(null);
    setLogin(null);
  }

  function cancelSignIn(): void {
    dispatch(setSignInRequest(null));
  }

  // Without this, the back button would reach the navigator behind the sign-in screens.
  const hasStarted = login !== null || signedIn !== null;
  useBackButton(hasStarted ? restartSignIn : cancelSignIn, hasStarted || hasProfiles);

  const backLink = <Button label={t('common.back')} variant="text" onPress={restartSignIn} />;
  if (signedIn) {
    return <PinSetupScreen onChoose={pin => finishSignIn(signedIn, pin)} links={backLink} />;
  }
  if (login) {
    return (
      <PracticeChoiceScreen
        practices={login.practices}
        onChoose={practice => choosePractice(login, practice)}
        links={backLink}
      />
    );
  }
  return (
    <CredentialsScreen
      onSubmit={submitCredentials}
      links={
        hasProfiles && <Button label={t('common.cancel')} variant="text" onPress={cancelSignIn} />
      }
    />
  );
}
