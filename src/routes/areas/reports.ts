import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Area } from '../../contexts/AreasContext';
import { ReportEpisodesScreen } from '../../screens/Reports/ReportEpisodesScreen';
import { ReportsScreen } from '../../screens/Reports/ReportsScreen';
import { ROUTES } from '../types';

export const REPORTS_AREA: Area = {
  screens: { [ROUTES.reportEpisodes]: ReportEpisodesScreen },
  navigationItems: [
    {
      route: ROUTES.reports,
      labelKey: 'reports.title',
      icon: ChartColumn,
      component: ReportsScreen,
      roles: ['provider', 'admin'],
    },
  ],
};
