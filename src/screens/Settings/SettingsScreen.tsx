import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BandHeader } from '../../components/common/Headers';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { SessionCard } from '../../components/Session/SessionCard';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { Slot } from '../../contexts/AreasContext';
import { ADMIN_ROLES } from '../../domain/roles';
import { useHasRole, usePractice } from '../../queries/practice';
import { SIZE } from '../../styles/theme';
import { MailNotices } from './components/MailNotices';
import { PersonalCard } from './components/PersonalCard';
import { PracticeCard } from './components/PracticeCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  return (
    <Screen header={<BandHeader title={t('settings.title')} subtitle={usePractice().name} />}>
      <SyncStrip />
      <ScrollContent maxWidth={SIZE.formWidth}>
        {isAdmin && <MailNotices />}
        <PracticeCard />
        <Slot name="settingsSections" props={{}} />
        <PersonalCard />
        <SessionCard />
      </ScrollContent>
    </Screen>
  );
}
