import FileText from 'lucide-react-native/icons/file-text';
import type { Area } from '../../contexts/AreasContext';
import { DocumentsTab } from '../../screens/Documents/DocumentsTab';
import { SignedDocumentScreen } from '../../screens/Documents/SignedDocumentScreen';
import { UnsignedBadge } from '../../screens/Documents/UnsignedBadge';
import { HandOverHeaderAction, KioskReturn } from '../../screens/Kiosk/handOver';
import { TemplateEditorScreen } from '../../screens/Templates/TemplateEditorScreen';
import { TemplatesScreen } from '../../screens/Templates/TemplatesScreen';
import { ROUTES } from '../types';

export const PAPERWORK_AREA: Area = {
  screens: {
    [ROUTES.templates]: TemplatesScreen,
    [ROUTES.templateEditor]: TemplateEditorScreen,
    [ROUTES.signedDocument]: SignedDocumentScreen,
  },
  recordTabs: [
    {
      key: 'documents',
      labelKey: 'documents.title',
      icon: FileText,
      order: 60,
      component: DocumentsTab,
    },
  ],
  slots: {
    background: [KioskReturn],
    clientBadges: [UnsignedBadge],
    clientHeaderActions: [HandOverHeaderAction],
  },
};
