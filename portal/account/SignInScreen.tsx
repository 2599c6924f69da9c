import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../src/components/common/Avatar';
import { Button } from '../../src/components/common/Button';
import { DividedList, ListRow } from '../../src/components/common/ListRow';
import { Notice } from '../../src/components/common/Notice';
import { AccountForm, SIGN_IN_FIELDS } from '../../src/components/Session/AccountForm';
import { EntryLayout } from '../../src/components/Session/EntryLayout';
import type { PathValues } from '../../src/domain/paths';
import { logIn, requestPasswordReset, type SessionDetails } from '../services/accountApi';

const RESET_FIELDS = SIGN_IN_FIELDS.filter(field => field.path === 'email');

export function SignInScreen({ onSignedIn }: { onSignedIn(token: string): void }): ReactElement {
  const { t } = useTranslation();
  const [isResetting, setIsResetting] = useState(false);
  const [choices, setChoices] = useState<SessionDetails[]>([]);

  async function signIn({ email, password }: PathValues): Promise<void> {
    const sessions = await logIn({ email: String(email), password: String(password) });
    if (sessions.length === 1) {
      onSignedIn(sessions[0].token);
    } else {
      setChoices(sessions);
    }
  }

  if (isResetting) {
    return <ResetScreen onBack={() => setIsResetting(false)} />;
  }
  if (choices.length > 0) {
    return (
      <EntryLayout title={t('portal.chooseClient')}>
        <DividedList>
          {choices.map(({ token, clientName, practiceName }) => (
            <ListRow
              key={token}
              leading={<Avatar name={clientName} />}
              title={clientName}
              subtitle={practiceName}
              onPress={() => onSignedIn(token)}
            />
          ))}
        </DividedList>
      </EntryLayout>
    );
  }
  return (
    <EntryLayout
      title={t('portal.title')}
      message={t('portal.signInMessage')}
      links={
        <Button
          label={t('portal.reset.link')}
          variant="text"
          onPress={() => setIsResetting(true)}
        />
      }
    >
      <AccountForm fields={SIGN_IN_FIELDS} actionLabel={t('signIn.action')} onSubmit={signIn} />
    </EntryLayout>
  );
}

function ResetScreen({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);

  async function sendLink({ email }: PathValues): Promise<void> {
    await requestPasswordReset(String(email));
    setSentTo(String(email));
  }

  return (
    <EntryLayout
      title={t('portal.reset.title')}
      message={t('portal.reset.message')}
      links={<Button label={t('portal.backToSignIn')} variant="text" onPress={onBack} />}
    >
      {sentTo === null ? (
        <AccountForm
          fields={RESET_FIELDS}
          actionLabel={t('portal.reset.action')}
          onSubmit={sendLink}
        />
      ) : (
        <Notice tone="success" message={t('portal.reset.sent', { email: sentTo })} />
      )}
    </EntryLayout>
  );
}
