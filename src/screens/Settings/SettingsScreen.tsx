import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BandHeader } from '../../components/common/Headers';
import { Column, Row } from '../../components/common/Layout';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { SessionCard } from '../../components/Session/SessionCard';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { ADMIN_ROLES } from '../../domain/roles';
import { useHasRole, usePractice } from '../../queries/practice';
import { SIZE } from '../../styles/theme';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { AlertSettingsCard } from '../Inbox/components/AlertSettingsCard';
import { MailNotices } from './components/MailNotices';
import { PersonalCard } from './components/PersonalCard';
import { SettingsLinkCards } from './components/SettingsLinkCards';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  // Other roles have too few links to fill a column.
  const hasTwoColumns = useLayoutClass() === 'expanded' && isAdmin;
  const basis = hasTwoColumns ? 0 : '100%';
  return (
    <Screen header={<BandHeader title={t('settings.title')} subtitle={usePractice().name} />}>
      <SyncStrip />
      <ScrollContent maxWidth={hasTwoColumns ? SIZE.contentWidth : SIZE.formWidth}>
        {isAdmin && <MailNotices />}
        <Row gap="md" align="flex-start" wrap>
          <Column gap="md" basis={basis}>
            <SettingsLinkCards />
          </Column>
          <Column gap="md" basis={basis}>
            <AlertSettingsCard />
            <PersonalCard />
            <SessionCard />
          </Column>
        </Row>
      </ScrollContent>
    </Screen>
  );
}
