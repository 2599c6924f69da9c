import Bell from 'lucide-react-native/icons/bell';
import type { Area } from '../../contexts/AreasContext';
import { useDueReminderCount } from '../../queries/reminders';
import { ClientRemindersCard } from '../../screens/Reminders/components/ClientRemindersCard';
import { DueRemindersCard } from '../../screens/Reminders/components/DueRemindersCard';
import {
  ReminderNotifications,
  ReminderNotificationLink,
} from '../../screens/Reminders/ReminderNotifications';
import { RemindersScreen } from '../../screens/Reminders/RemindersScreen';
import { ROUTES } from '../types';

export const REMINDERS_AREA: Area = {
  navigationItems: [
    {
      route: ROUTES.reminders,
      labelKey: 'reminders.title',
      icon: Bell,
      component: RemindersScreen,
      isPrimary: true,
      useBadgeCount: useDueReminderCount,
    },
  ],
  slots: {
    workspaceTasks: [ReminderNotifications],
    background: [ReminderNotificationLink],
    clientListOverview: [DueRemindersCard],
    episodeFooterSections: [ClientRemindersCard],
  },
};
