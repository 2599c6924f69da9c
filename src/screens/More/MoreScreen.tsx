import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { BandHeader } from '../../components/common/Headers';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { SessionCard } from '../../components/Session/SessionCard';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { useNavigationItems } from '../../components/Shell/useNavigationItems';
import { useSyncSummary } from '../../components/Shell/useSyncSummary';
import { useMembership } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { SIZE } from '../../styles/theme';
import { useLayoutClass } from '../../styles/useLayoutClass';

/** The account, and on a phone the destinations that have no bottom tab. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, practice } = useMembership();
  const sync = useSyncSummary();
  const isCompact = useLayoutClass() === 'compact';
  const items = useNavigationItems().filter(item => isCompact && !item.isPrimary);
  return (
    <Screen header={<BandHeader title={t(isCompact ? 'more.title' : 'account.title')} />}>
      <SyncStrip />
      <ScrollContent maxWidth={SIZE.formWidth}>
        <Card paddingY="xs">
          <ListRow
            leading={<Avatar name={user.name} size={56} />}
            title={user.name}
            subtitle={`${practice.name}\n${user.email}`}
          />
        </Card>
        <Card paddingY="xs">
          <DividedList>
            {items.map(item => (
              <ListRow
                key={item.route}
                icon={item.icon}
                title={t(item.labelKey)}
                onPress={() => navigation.navigate(ROUTES.tabs, { screen: item.route })}
              />
            ))}
            <ListRow
              icon={sync.icon}
              title={t('sync.title')}
              subtitle={sync.detail}
              trailing={<Chip label={sync.label} tone={sync.tone} />}
              onPress={() => navigation.navigate(ROUTES.tabs, { screen: ROUTES.sync })}
            />
          </DividedList>
        </Card>
        <SessionCard />
      </ScrollContent>
    </Screen>
  );
}
