import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../../components/common/PinPad';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { RequestSheet } from '../../../components/Session/RequestSheet';
import { usePinChoice } from '../../../components/Session/usePinChoice';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { defineFields, type RecordRule } from '../../../domain/fields/definition';
import type { PathValues } from '../../../domain/paths';
import { changePassword } from '../../../services/api/auth';
import { explainApiErrors } from '../../../services/formatting/explainApiErrors';
import { setPin } from '../../../services/session/pin';
import { checkCredentials } from '../../../services/session/signIn';

const PASSWORD_LENGTH = { min: 10, max: 256 };
const SECRET = { type: 'password', isRequired: true, width: 'full' } as const;
const PASSWORD_FIELDS = defineFields('password.fields', {
  currentPassword: SECRET,
  newPassword: SECRET,
  repetition: SECRET,
});

const checkNewPassword: RecordRule = (values): ReturnType<RecordRule> => {
  const characterCount = Array.from(String(values.newPassword ?? '')).length;
  if (characterCount < PASSWORD_LENGTH.min || characterCount > PASSWORD_LENGTH.max) {
    return { newPassword: { messageKey: 'password.length', parameters: PASSWORD_LENGTH } };
  }
  return values.repetition === values.newPassword
    ? {}
    : { repetition: { messageKey: 'password.mismatch' } };
};

interface Props {
  onClose(): void;
}

export function PasswordSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const { api } = useWorkspace();

  async function submit(values: PathValues): Promise<void> {
    const request = changePassword(api, {
      currentPassword: String(values.currentPassword),
      newPassword: String(values.newPassword),
    });
    await explainApiErrors(request, { invalid_credentials: t('password.incorrect') });
    await showAlert({ title: t('password.changedTitle'), message: t('password.changedMessage') });
    onClose();
  }

  return (
    <RequestSheet
      title={t('password.change')}
      fields={PASSWORD_FIELDS}
      baseValues={{}}
      rules={[checkNewPassword]}
      submitLabel={t('password.save')}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}

/** The server checks the password before a new PIN is accepted. */
export function PinChangeSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const services = useServices();
  const { profile } = useWorkspace();
  const [isPasswordChecked, setIsPasswordChecked] = useState(false);
  const { title, submitPin } = usePinChoice(async pin => {
    await setPin(services, profile.id, pin);
    await showAlert({ title: t('pin.changedTitle') });
    onClose();
  });

  async function checkPassword(values: PathValues): Promise<void> {
    const { serverUrl, email } = profile;
    const password = String(values.currentPassword);
    await explainApiErrors(checkCredentials(services, { serverUrl, email, password }), {
      invalid_credentials: t('password.incorrect'),
    });
    setIsPasswordChecked(true);
  }

  return isPasswordChecked ? (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{t('pin.purpose')}</Text>
      <PinPad onSubmit={submitPin} />
    </Sheet>
  ) : (
    <RequestSheet
      title={t('pin.change')}
      subtitle={t('pin.needsPassword')}
      fields={PASSWORD_FIELDS.slice(0, 1)}
      baseValues={{}}
      submitLabel={t('settings.continue')}
      onSubmit={checkPassword}
      onClose={onClose}
    />
  );
}
