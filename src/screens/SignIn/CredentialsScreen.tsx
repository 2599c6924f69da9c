import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { FormSections } from '../../components/Form/FormSections';
import { useFieldForm } from '../../components/Form/useFieldForm';
import { EntryLayout } from '../../components/Session/EntryLayout';
import { useServices } from '../../contexts/ServicesContext';
import { defineFields, type RecordRule } from '../../domain/fields/definition';
import { useAction } from '../../hooks/useAction';
import { requestPasswordReset } from '../../services/api/auth';
import { createApiClient } from '../../services/api/client';
import { describeErrorCode } from '../../services/formatting/errors';
import { explainApiErrors } from '../../services/formatting/explainApiErrors';
import { normalizeServerUrl, type Credentials } from '../../services/session/signIn';
import { useAppSelector } from '../../shared/redux/store';

const RESET_FIELDS = defineFields('signIn.fields', {
  serverUrl: { type: 'url', isRequired: true, width: 'full' },
  email: { type: 'email', isRequired: true, width: 'full' },
});
const SIGN_IN_FIELDS = [
  ...RESET_FIELDS,
  ...defineFields('signIn.fields', {
    password: { type: 'password', isRequired: true, width: 'full' },
  }),
];
const LOCKOUT_CODES = ['user_deactivated', 'device_revoked'];

const checkServerUrl: RecordRule = (values): ReturnType<RecordRule> =>
  normalizeServerUrl(String(values.serverUrl))
    ? {}
    : { serverUrl: { messageKey: 'signIn.invalidServerUrl' } };

interface Props {
  onSubmit(credentials: Credentials): Promise<void>;
  links: ReactNode;
}

/** Signs in, or asks for a password reset link. Both keep the typed server and email. */
export function CredentialsScreen({ onSubmit, links }: Props): ReactElement {
  const { t } = useTranslation();
  const { defaultServerUrl, transport } = useServices();
  const serverUrl =
    useAppSelector(state => state.preferences.serverUrl) ?? (defaultServerUrl || null);
  const email = useAppSelector(state => state.session.signInRequest?.email);
  const lockoutCode = useAppSelector(({ sync }) =>
    LOCKOUT_CODES.find(code => code === sync.errorCode),
  );
  const [baseValues] = useState({ serverUrl, email });
  const [isResetting, setIsResetting] = useState(false);
  const fields = isResetting ? RESET_FIELDS : SIGN_IN_FIELDS;
  const form = useFieldForm({ fields, baseValues, rules: [checkServerUrl] });
  const [notice, setNotice] = useState<{ tone: 'danger' | 'success'; message: string } | null>(
    lockoutCode ? { tone: 'danger', message: describeErrorCode(t, lockoutCode) } : null,
  );

  function setResetting(value: boolean): void {
    setNotice(null);
    form.hookForm.clearErrors();
    setIsResetting(value);
  }

  async function sendResetLink(credentials: Credentials): Promise<void> {
    const api = createApiClient(transport, credentials.serverUrl);
    await explainApiErrors(requestPasswordReset(api, credentials.email), {
      not_configured: t('forgotPassword.notConfigured'),
    });
    setResetting(false);
    setNotice({ tone: 'success', message: t('forgotPassword.sent', { email: credentials.email }) });
  }

  const submission = useAction(
    async () => {
      setNotice(null);
      const values = await form.validate();
      const address = values && normalizeServerUrl(String(values.serverUrl));
      if (values && address) {
        await (isResetting ? sendResetLink : onSubmit)({
          serverUrl: address,
          email: String(values.email),
          password: String(values.password),
        });
      }
    },
    message => setNotice({ tone: 'danger', message }),
  );

  const textPrefix = isResetting ? 'forgotPassword' : 'signIn';
  return (
    <EntryLayout
      title={t(`${textPrefix}.title`)}
      message={t(`${textPrefix}.message`)}
      links={
        <>
          <Button
            label={t(isResetting ? 'forgotPassword.back' : 'forgotPassword.link')}
            variant="text"
            onPress={() => setResetting(!isResetting)}
          />
          {!isResetting && links}
        </>
      }
    >
      <FormSections form={form} sections={[{ fields }]} onSubmit={submission.run} isPlain />
      {notice && <Notice {...notice} />}
      <Button
        label={t(`${textPrefix}.action`)}
        onPress={submission.run}
        isBusy={submission.isRunning}
      />
    </EntryLayout>
  );
}
