import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { Area } from '../../contexts/AreasContext';
import { LabReviewActions } from '../../screens/Labs/components/LabReviewActions';
import { VisitLabsCard } from '../../screens/Labs/components/VisitLabsCard';
import { LabDocumentScreen } from '../../screens/Labs/LabDocumentScreen';
import { LabOrderScreen } from '../../screens/Labs/LabOrderScreen';
import { LabReportScreen } from '../../screens/Labs/LabReportScreen';
import { LabsTab } from '../../screens/Labs/LabsTab';
import { ROUTES } from '../types';

export const LABS_AREA: Area = {
  screens: {
    [ROUTES.labOrder]: LabOrderScreen,
    [ROUTES.labReport]: LabReportScreen,
    [ROUTES.labDocument]: LabDocumentScreen,
  },
  recordTabs: [
    { key: 'labs', labelKey: 'labs.title', icon: FlaskConical, order: 70, component: LabsTab },
  ],
  slots: {
    visitSections: [VisitLabsCard],
    reviewItemActions: [LabReviewActions],
  },
};
