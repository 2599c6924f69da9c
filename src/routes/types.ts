import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { CORE_ROUTES, type CoreStackParams, type CoreTabParams } from './params/core';
import { BILLING_ROUTES, type BillingStackParams, type BillingTabParams } from './params/billing';
import { FILES_ROUTES, type FilesStackParams } from './params/files';
import { HISTORY_ROUTES, type HistoryStackParams } from './params/history';
import { LABOR_ROUTES, type LaborStackParams } from './params/labor';
import { LABS_ROUTES, type LabsStackParams } from './params/labs';
import {
  MESSAGING_ROUTES,
  type MessagingStackParams,
  type MessagingTabParams,
} from './params/messaging';
import { PAPERWORK_ROUTES, type PaperworkStackParams } from './params/paperwork';
import {
  PRACTICE_ROUTES,
  type PracticeStackParams,
  type PracticeTabParams,
} from './params/practice';
import {
  REMINDERS_ROUTES,
  type RemindersStackParams,
  type RemindersTabParams,
} from './params/reminders';
import { REPORTS_ROUTES, type ReportsStackParams, type ReportsTabParams } from './params/reports';

export const ROUTES = {
  ...CORE_ROUTES,
  ...REMINDERS_ROUTES,
  ...MESSAGING_ROUTES,
  ...LABS_ROUTES,
  ...BILLING_ROUTES,
  ...REPORTS_ROUTES,
  ...HISTORY_ROUTES,
  ...LABOR_ROUTES,
  ...FILES_ROUTES,
  ...PAPERWORK_ROUTES,
  ...PRACTICE_ROUTES,
} as const;

export type TabParamList = CoreTabParams &
  RemindersTabParams &
  MessagingTabParams &
  BillingTabParams &
  ReportsTabParams &
  PracticeTabParams;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & CoreStackParams &
  RemindersStackParams &
  MessagingStackParams &
  LabsStackParams &
  BillingStackParams &
  ReportsStackParams &
  HistoryStackParams &
  LaborStackParams &
  FilesStackParams &
  PaperworkStackParams &
  PracticeStackParams;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export interface ScreenProps<Name extends keyof RootStackParamList> {
  route: { params: RootStackParamList[Name] };
}

export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}
