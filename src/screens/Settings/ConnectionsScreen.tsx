import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/Shell/StackHeader';
import { SIZE } from '../../styles/theme';
import { MailboxCard } from '../Inbox/components/MailboxCard';
import { LabConnectionCard } from '../Labs/components/LabConnectionCard';

export function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('connections.title')} />}>
      <ScrollContent maxWidth={SIZE.formWidth}>
        <LabConnectionCard />
        <MailboxCard />
      </ScrollContent>
    </Screen>
  );
}
