import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { PinPad } from '../../components/common/PinPad';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { AccountForm, SIGN_IN_FIELDS } from '../../components/Session/AccountForm';
import { usePinCheck } from '../../components/Session/usePinCheck';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { PathValues } from '../../domain/paths';
import { STAFF_ROLES, hasAnyRole } from '../../domain/roles';
import { UserFacingError } from '../../services/formatting/errors';
import { checkCredentials } from '../../services/session/signIn';

interface Props {
  title: string;
  warning?: string;
  /** `isOwnPin` is false after a password, which may be a colleague's. */
  onConfirm(result: { isOwnPin: boolean }): void;
  onClose(): void;
}

/** Asks for the PIN of whoever handed the tablet over, or the password of any of the staff. */
export function StaffCheckSheet({ title, warning, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { profile } = useWorkspace();
  const [usesPassword, setUsesPassword] = useState(false);
  const checkPin = usePinCheck(profile.id, () => onConfirm({ isOwnPin: true }));

  async function checkPassword({ email, password }: PathValues): Promise<void> {
    const { practices } = await checkCredentials(services, {
      serverUrl: profile.serverUrl,
      email: String(email),
      password: String(password),
    });
    const roles = practices.find(({ id }) => id === profile.practiceId)?.roles ?? [];
    if (!hasAnyRole(roles, STAFF_ROLES)) {
      throw new UserFacingError(t('errors.forbidden'));
    }
    onConfirm({ isOwnPin: false });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      <Text color="textSecondary">
        {t(usesPassword ? 'kiosk.passwordMessage' : 'kiosk.pinMessage', { name: profile.userName })}
      </Text>
      {usesPassword ? (
        <AccountForm fields={SIGN_IN_FIELDS} actionLabel={title} onSubmit={checkPassword} />
      ) : (
        <PinPad onSubmit={checkPin} />
      )}
      <Button
        label={t(usesPassword ? 'kiosk.usePin' : 'kiosk.usePassword')}
        variant="text"
        onPress={() => setUsesPassword(!usesPassword)}
      />
    </Sheet>
  );
}
