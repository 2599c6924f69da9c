import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Row } from '../components/common/Layout';
import { NavigationButton } from '../components/Shell/NavigationButton';
import { useNavigationItems } from '../components/Shell/useNavigationItems';
import { useSyncSummary } from '../components/Shell/useSyncSummary';
import { useLayoutClass } from '../styles/useLayoutClass';
import { ROUTES } from './types';

function useReviewCount(): number {
  return useSyncSummary().reviewCount;
}

const MORE_ITEM = {
  route: ROUTES.more,
  labelKey: 'more.title',
  icon: Menu,
  useBadgeCount: useReviewCount,
};

export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const items = [...useNavigationItems().filter(item => item.isPrimary), MORE_ITEM];
  const selectedItem =
    items.find(item => item.route === state.routes[state.index].name) ?? MORE_ITEM;
  if (useLayoutClass() !== 'compact') {
    return null;
  }
  return (
    <Column background="surface" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Row role="tablist" paddingY="xs">
        {items.map(item => (
          <Column key={item.route} grow>
            <NavigationButton
              {...item}
              label={t(item.labelKey)}
              isSelected={item === selectedItem}
              onPress={() => navigation.navigate(item.route)}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
