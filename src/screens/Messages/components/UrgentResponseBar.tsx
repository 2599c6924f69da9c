import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { BoundedColumn, Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { CallButton } from '../../../components/Messaging/CallButton';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { buildRespond } from '../../../domain/messaging/commands';
import type { Client } from '../../../domain/records';
import { PROVIDER_ROLES } from '../../../domain/roles';
import { useAction } from '../../../hooks/useAction';
import { useUnansweredMessages } from '../../../queries/messages';
import { useHasRole } from '../../../queries/practice';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '../../../styles/fontScale';
import { SIZE } from '../../../styles/theme';

/** Stays until the server knows that a provider is responding to the client's urgent messages. */
export function UrgentResponseBar({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const isProvider = useHasRole(PROVIDER_ROLES);
  const messages = useUnansweredMessages().filter(
    ({ clientId, responseState }) => clientId === client.id && responseState !== 'acknowledged',
  );
  const unansweredIds = messages.filter(message => !message.responseState).map(({ id }) => id);
  const responding = useAction(() => write([buildRespond(client.id, unansweredIds)]));
  if (messages.length === 0) {
    return null;
  }
  const isPending = unansweredIds.length === 0;
  const tone = isPending ? 'warning' : 'danger';
  const unansweredKey = isProvider ? 'messaging.unanswered' : 'messaging.unansweredForAssistant';
  return (
    <Column role="alert" background={`${tone}Subtle`}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <BoundedColumn $maxWidth={SIZE.formWidth}>
          <Row paddingX="md" paddingY="sm" gap="sm" wrap>
            <Column basis={240}>
              <Text variant="labelStrong" color={tone}>
                {t(isPending ? 'messaging.responsePending' : unansweredKey)}
              </Text>
            </Column>
            {isProvider && !isPending && (
              <Button
                label={t('messaging.respond')}
                variant="dangerFilled"
                onPress={responding.run}
                grow
              />
            )}
            {client.phone ? <CallButton phone={client.phone} variant="danger" grow /> : null}
          </Row>
        </BoundedColumn>
      </MaxFontScaleContext>
    </Column>
  );
}
