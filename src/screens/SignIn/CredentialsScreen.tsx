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
import { normalizeServerUrl, type Credentials } from '../../services/session/signIn';
import { useAppSelector } from '../../shared/redux/store';

const FIELDS = defineFields('signIn.fields', {
  serverUrl: { type: 'url', isRequired: true, width: 'full' },
  email: { type: 'email', isRequired: true, width: 'full' },
  password: { type: 'password', isRequired: true, width: 'full' },
});

const checkServerUrl: RecordRule = (values): ReturnType<RecordRule> =>
  normalizeServerUrl(String(values.serverUrl))
    ? {}
    : { serverUrl: { messageKey: 'signIn.invalidServerUrl' } };

interface Props {
  onSubmit(credentials: Credentials): Promise<void>;
  links: ReactNode;
}

export function CredentialsScreen({ onSubmit, links }: Props): ReactElement {
  const { t } = useTranslation();
  const { defaultServerUrl } = useServices();
  const serverUrl =
    useAppSelector(state => state.preferences.serverUrl) ?? (defaultServerUrl || null);
  const email = useAppSelector(state => state.session.signInRequest?.email);
  const [baseValues] = useState({ serverUrl, email });
  const form = useFieldForm({ fields: FIELDS, baseValues, rules: [checkServerUrl] });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submission = useAction(async () => {
    setErrorMessage(null);
    const values = await form.validate();
    const address = values && normalizeServerUrl(String(values.serverUrl));
    if (values && address) {
      await onSubmit({
        serverUrl: address,
        email: String(values.email),
        password: String(values.password),
      });
    }
  }, setErrorMessage);

  return (
    <EntryLayout title={t('signIn.title')} message={t('signIn.message')} links={links}>
      <FormSections form={form} sections={[{ fields: FIELDS }]} onSubmit={submission.run} isPlain />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('signIn.action')} onPress={submission.run} isBusy={submission.isRunning} />
    </EntryLayout>
  );
}
