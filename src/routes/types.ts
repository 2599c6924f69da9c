import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { CORE_ROUTES, type CoreStackParams, type CoreTabParams } from './params/core';

export const ROUTES = { ...CORE_ROUTES } as const;

export type TabParamList = CoreTabParams;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & CoreStackParams;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export interface ScreenProps<Name extends keyof RootStackParamList> {
  route: { params: RootStackParamList[Name] };
}

export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}
