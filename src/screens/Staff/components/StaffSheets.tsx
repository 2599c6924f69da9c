import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { RequestSheet } from '../../../components/Session/RequestSheet';
import { useShowAlert } from '../../../contexts/AlertContext';
import type { PathValues } from '../../../domain/paths';
import type { RecordOf } from '../../../domain/records';
import { STAFF_ROLES } from '../../../domain/roles';
import { useAction } from '../../../hooks/useAction';
import { useAdministration } from '../../../queries/staff';
import {
  cancelInvitation,
  sendInvitation,
  updateMember,
  type Invitation,
} from '../../../services/api/staff';
import { explainApiErrors } from '../../../services/formatting/explainApiErrors';
import { INVITATION_FIELDS, MEMBER_FIELDS, listStaffRoles, type StaffRole } from './staffFields';

function RoleDescriptions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {STAFF_ROLES.map(role => (
        <Text key={role} variant="label" color="textSecondary">
          <Text variant="labelStrong">{t(`user.fields.rolesOptions.${role}`)}</Text>{' '}
          {t(`staff.roles.${role}`)}
        </Text>
      ))}
    </Column>
  );
}

function getMemberValues(values: PathValues): { name: string; roles: StaffRole[] } {
  return { name: String(values.name), roles: values.roles as StaffRole[] };
}

interface InvitationProps {
  /** An open invitation to send again or cancel. */
  invitation?: Invitation;
  onClose(): void;
}

export function InvitationSheet({ invitation, onClose }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const administer = useAdministration();
  const cancellation = useAction(async (invitationId: string) => {
    await administer(api => cancelInvitation(api, invitationId));
    onClose();
  });

  async function submit(values: PathValues): Promise<void> {
    const request = { ...getMemberValues(values), email: String(values.email) };
    await explainApiErrors(
      administer(api => sendInvitation(api, request)),
      {
        already_exists: t('staff.alreadyMember'),
        not_configured: t('settings.mail.notConfigured'),
        invalid_value: t('validation.email'),
      },
    );
    onClose();
  }

  return (
    <RequestSheet
      title={invitation ? t('staff.invitation') : t('staff.invite')}
      subtitle={invitation?.email ?? t('staff.inviteSummary')}
      fields={invitation ? MEMBER_FIELDS : INVITATION_FIELDS}
      baseValues={{ ...invitation }}
      submitLabel={t(invitation ? 'staff.sendAgain' : 'staff.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      <RoleDescriptions />
      {invitation && (
        <Button
          label={t('staff.cancelInvitation')}
          variant="danger"
          onPress={() => cancellation.run(invitation.id)}
          isBusy={cancellation.isRunning}
        />
      )}
    </RequestSheet>
  );
}

interface MemberProps {
  user: RecordOf<'users'>;
  onClose(): void;
}

export function MemberSheet({ user, onClose }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const administer = useAdministration();
  const isActive = !user.deactivatedAt;
  const deactivation = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('staff.deactivateTitle', { name: user.name }),
      message: t('staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await administer(api => updateMember(api, user.id, { isActive: false }));
      onClose();
    }
  });

  async function submit(values: PathValues): Promise<void> {
    const patch = { ...getMemberValues(values), ...(!isActive && { isActive: true }) };
    await administer(api => updateMember(api, user.id, patch));
    onClose();
  }

  return (
    <RequestSheet
      title={user.name}
      subtitle={user.email}
      fields={MEMBER_FIELDS}
      baseValues={{ name: user.name, roles: listStaffRoles(user.roles) }}
      submitLabel={t(isActive ? 'common.save' : 'staff.reactivate')}
      onSubmit={submit}
      onClose={onClose}
    >
      <RoleDescriptions />
      {isActive && (
        <Button
          label={t('staff.deactivate')}
          variant="danger"
          onPress={deactivation.run}
          isBusy={deactivation.isRunning}
        />
      )}
    </RequestSheet>
  );
}
