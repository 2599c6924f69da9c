import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Footprints from 'lucide-react-native/icons/footprints';
import type { Area } from '../../contexts/AreasContext';
import { listRecords } from '../../domain/chart';
import { CareNoteScreen } from '../../screens/History/CareNoteScreen';
import { HistoryFormScreen } from '../../screens/History/HistoryFormScreen';
import { HistoryTab } from '../../screens/History/HistoryTab';
import { PriorPregnanciesTab } from '../../screens/History/PriorPregnanciesTab';
import { hasPregnancyTabs } from '../../domain/episodes';
import { ROUTES } from '../types';

export const HISTORY_AREA: Area = {
  screens: { [ROUTES.historyForm]: HistoryFormScreen, [ROUTES.careNote]: CareNoteScreen },
  recordTabs: [
    {
      key: 'history',
      labelKey: 'history.name',
      icon: ClipboardList,
      order: 20,
      component: HistoryTab,
    },
    {
      key: 'priorPregnancies',
      labelKey: 'priorPregnancy.title',
      icon: Footprints,
      order: 30,
      component: PriorPregnanciesTab,
      isVisible: chart =>
        hasPregnancyTabs(chart) || listRecords(chart, 'priorPregnancies').length > 0,
    },
  ],
};
