import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/common/Avatar';
import { Column } from '../components/common/Layout';
import { Logo } from '../components/common/Logo';
import { Touchable } from '../components/common/Touchable';
import { NavigationButton } from '../components/Shell/NavigationButton';
import { useNavigationItems } from '../components/Shell/useNavigationItems';
import { useSyncSummary } from '../components/Shell/useSyncSummary';
import { getInitials } from '../domain/names';
import { useMembership } from '../queries/practice';
import { joinParts } from '../services/formatting/formatter';
import { SPACING } from '../styles/theme';
import { useIsShortWindow } from '../styles/useLayoutClass';
import { ROUTES, type TabParamList } from './types';

interface Props {
  selectedRoute: string;
  onSelect(route: keyof TabParamList): void;
}

export function NavigationRail({ selectedRoute, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user } = useMembership();
  const sync = useSyncSummary();
  const isShort = useIsShortWindow();
  const padding = isShort ? SPACING.xs : SPACING.lg;
  return (
    <Column background="surface" style={styles.rail}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + padding, paddingBottom: insets.bottom + padding },
        ]}
      >
        {!isShort && (
          <Column align="center" paddingY="xs">
            <Logo />
          </Column>
        )}
        <Column role="tablist" gap={isShort ? 'none' : 'sm'} style={styles.items}>
          {useNavigationItems().map(item => (
            <NavigationButton
              key={item.route}
              {...item}
              label={t(item.labelKey)}
              isSelected={item.route === selectedRoute}
              onPress={() => onSelect(item.route)}
            />
          ))}
          <Column grow />
          <NavigationButton
            {...sync}
            color={sync.tone}
            isSelected={selectedRoute === ROUTES.sync}
            onPress={() => onSelect(ROUTES.sync)}
          />
        </Column>
        <Touchable
          aria-label={joinParts(getInitials(user.name), t('account.title'))}
          onPress={() => onSelect(ROUTES.more)}
          style={styles.account}
        >
          <Avatar name={user.name} />
        </Touchable>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  rail: { width: 84 },
  content: { flexGrow: 1, gap: SPACING.sm },
  items: { flexGrow: 1 },
  account: { alignItems: 'center' },
});
