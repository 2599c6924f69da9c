import Baby from 'lucide-react-native/icons/baby';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { Area } from '../../contexts/AreasContext';
import { hasPregnancyTabs } from '../../domain/episodes';
import { AuditTab } from '../../screens/ClientRecord/AuditTab';
import { ClientRecordScreen } from '../../screens/ClientRecord/ClientRecordScreen';
import { DemographicsTab } from '../../screens/ClientRecord/DemographicsTab';
import { ClientFormScreen } from '../../screens/Clients/ClientFormScreen';
import { ClientsScreen } from '../../screens/Clients/ClientsScreen';
import { EpisodeFormScreen } from '../../screens/Episodes/EpisodeFormScreen';
import { EpisodesTab } from '../../screens/Episodes/EpisodesTab';
import { VisitScreen } from '../../screens/Visits/VisitScreen';
import { VisitsTab } from '../../screens/Visits/VisitsTab';
import { ROUTES } from '../types';

export const CORE_AREA: Area = {
  screens: {
    [ROUTES.clientRecord]: ClientRecordScreen,
    [ROUTES.clientForm]: ClientFormScreen,
    [ROUTES.episodeForm]: EpisodeFormScreen,
    [ROUTES.visit]: VisitScreen,
  },
  navigationItems: [
    {
      route: ROUTES.clients,
      labelKey: 'clients.title',
      icon: Users,
      component: ClientsScreen,
      isPrimary: true,
    },
  ],
  recordTabs: [
    {
      key: 'demographics',
      labelKey: 'client.tabs.demographics',
      icon: User,
      order: 10,
      component: DemographicsTab,
    },
    {
      key: 'episodes',
      labelKey: 'client.tabs.episodes',
      icon: Baby,
      order: 50,
      component: EpisodesTab,
      isVisible: hasPregnancyTabs,
    },
    {
      key: 'visits',
      labelKey: 'client.tabs.visits',
      icon: Stethoscope,
      order: 55,
      component: VisitsTab,
    },
    {
      key: 'audit',
      labelKey: 'client.tabs.audit',
      icon: ScrollText,
      order: 100,
      component: AuditTab,
    },
  ],
};
