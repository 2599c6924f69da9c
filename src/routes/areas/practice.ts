import Settings from 'lucide-react-native/icons/settings';
import { DeactivationGuard } from '../../components/Session/DeactivationGuard';
import { ProfileNameUpdater } from '../../components/Session/ProfileNameUpdater';
import { UnlockRecorder } from '../../components/Audit/UnlockRecorder';
import type { Area } from '../../contexts/AreasContext';
import { AuditLogScreen } from '../../screens/AuditLog/AuditLogScreen';
import { ClientImportScreen } from '../../screens/ClientImport/ClientImportScreen';
import { SetupActions } from '../../screens/Settings/components/SetupActions';
import { ConnectionsScreen } from '../../screens/Settings/ConnectionsScreen';
import { PracticeSettingsScreen } from '../../screens/Settings/PracticeSettingsScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { DevicesScreen } from '../../screens/Staff/DevicesScreen';
import { StaffScreen } from '../../screens/Staff/StaffScreen';
import { ROUTES } from '../types';

export const PRACTICE_AREA: Area = {
  screens: {
    [ROUTES.practiceSettings]: PracticeSettingsScreen,
    [ROUTES.staff]: StaffScreen,
    [ROUTES.devices]: DevicesScreen,
    [ROUTES.connections]: ConnectionsScreen,
    [ROUTES.auditLog]: AuditLogScreen,
    [ROUTES.clientImport]: ClientImportScreen,
  },
  navigationItems: [
    {
      route: ROUTES.settings,
      labelKey: 'settings.title',
      icon: Settings,
      component: SettingsScreen,
    },
  ],
  slots: {
    emptyClientListActions: [SetupActions],
    workspaceTasks: [DeactivationGuard, ProfileNameUpdater, UnlockRecorder],
  },
};
