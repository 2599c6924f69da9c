import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Column, Row, VerticalDivider } from '../components/common/Layout';
import { HasBottomBarContext } from '../components/common/Screen';
import { useNavigationItems } from '../components/Shell/useNavigationItems';
import { Slot, useAreas } from '../contexts/AreasContext';
import { MoreScreen } from '../screens/More/MoreScreen';
import { SyncScreen } from '../screens/Sync/SyncScreen';
import { useLayoutClass } from '../styles/useLayoutClass';
import { BottomBar } from './BottomBar';
import { NavigationRail } from './NavigationRail';
import { ROUTES, type RootStackParamList, type TabParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function renderBottomBar(props: BottomTabBarProps): ReactElement {
  return <BottomBar {...props} />;
}

function TabNavigator(): ReactElement {
  return (
    <HasBottomBarContext value={useLayoutClass() === 'compact'}>
      <Tab.Navigator
        tabBar={renderBottomBar}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
      >
        {useNavigationItems().map(item => (
          <Tab.Screen key={item.route} name={item.route} component={item.component} />
        ))}
        <Tab.Screen name={ROUTES.sync} component={SyncScreen} />
        <Tab.Screen name={ROUTES.more} component={MoreScreen} />
      </Tab.Navigator>
    </HasBottomBarContext>
  );
}

/** One tree for all widths. The rail is outside the stack, so it stays beside pushed screens. */
export function AppNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [selectedTab, setSelectedTab] = useState<string>(ROUTES.clients);
  const hasRail = useLayoutClass() !== 'compact';
  const screens = useAreas().flatMap(area => Object.entries(area.screens ?? {}));
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={state => {
        const tabState = state?.routes[0].state;
        setSelectedTab(tabState?.routes[tabState.index ?? 0].name ?? ROUTES.clients);
      }}
    >
      <Row grow align="stretch">
        {hasRail && (
          <>
            <NavigationRail
              selectedRoute={selectedTab}
              onSelect={screen =>
                navigationRef.dispatch(StackActions.popTo(ROUTES.tabs, { screen }))
              }
            />
            <VerticalDivider />
          </>
        )}
        <Column grow>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
            {screens.map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name as keyof RootStackParamList}
                component={component as ComponentType}
              />
            ))}
          </Stack.Navigator>
        </Column>
      </Row>
      <Slot name="background" props={{}} />
    </NavigationContainer>
  );
}
