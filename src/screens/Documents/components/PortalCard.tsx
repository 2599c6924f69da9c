import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Layout';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { buildCommand } from '../../../domain/mutations';
import type { Client } from '../../../domain/records';
import { useAction } from '../../../hooks/useAction';
import { useQueuedCommands } from '../../../queries/sync';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { discardItems } from '../../../services/database/outboxResults';

const PATHS = { invite: '/portal/invite', revoke: '/portal/revoke' };

export function PortalCard({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showAlert = useShowAlert();
  const workspace = useWorkspace();
  const { id: clientId, email } = client;
  const status = client.portalStatus ?? 'none';
  const commands = [...useQueuedCommands(PATHS.invite), ...useQueuedCommands(PATHS.revoke)].filter(
    command => command.clientId === clientId,
  );
  const isPending = commands.some(command => command.state === 'pending');
  const failures = commands.filter(command => command.state === 'failed');
  const failure = failures.at(-1);

  const sending = useAction(async (action: keyof typeof PATHS) => {
    const labels = `portalAccess.${action}`;
    const isConfirmed = await showAlert({
      title: t(`${labels}.title`),
      message: t(`${labels}.message`, { email }),
      confirmLabel: t(`${labels}.confirm`),
      isDestructive: action === 'revoke',
    });
    if (isConfirmed) {
      const body = action === 'invite' ? { clientId, email } : { clientId };
      const command = buildCommand({
        path: PATHS[action],
        labelKey: `${labels}.name`,
        body,
        clientId,
      });
      // It replaces earlier attempts, so that a retry of one cannot undo it.
      await workspace.write([command], transaction => discardItems(transaction, failures));
    }
  });

  const chip = isPending ? (
    <Chip label={t('portalAccess.pending')} tone="warning" />
  ) : (
    <Chip
      label={t(`portalAccess.statuses.${status}`)}
      tone={status === 'completed' ? 'success' : 'primary'}
    />
  );
  return (
    <Card title={t('portal.title')} action={chip}>
      <Text color="textSecondary">
        {t(email ? `portalAccess.messages.${status}` : 'portalAccess.needsEmail', { email })}
      </Text>
      {failure && (
        <Notice
          tone="danger"
          message={t([`portalAccess.failures.${failure.errorCode}`, 'portalAccess.failures.other'])}
        />
      )}
      <Row gap="sm" wrap>
        {email ? (
          <Button
            label={t(status === 'none' ? 'portalAccess.invite.action' : 'portalAccess.resend')}
            icon={Send}
            variant="secondary"
            isDisabled={isPending}
            onPress={() => sending.run('invite')}
          />
        ) : (
          <Button
            label={t('portalAccess.addEmail')}
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.clientForm, { clientId })}
          />
        )}
        {status !== 'none' && (
          <Button
            label={t('portalAccess.revoke.action')}
            variant="dangerText"
            onPress={() => sending.run('revoke')}
          />
        )}
      </Row>
    </Card>
  );
}
