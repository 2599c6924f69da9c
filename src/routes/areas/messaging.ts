import Inbox from 'lucide-react-native/icons/inbox';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { MessageAlerts } from '../../components/Messaging/MessageAlerts';
import { UrgentBanner } from '../../components/Messaging/UrgentBanner';
import type { Area } from '../../contexts/AreasContext';
import { useInboxBadgeCount } from '../../queries/messages';
import { EmailReviewActions } from '../../screens/Inbox/components/EmailReviewActions';
import { InboxScreen } from '../../screens/Inbox/InboxScreen';
import { ReviewItemScreen } from '../../screens/Inbox/ReviewItemScreen';
import { MessageAttachmentScreen } from '../../screens/Messages/MessageAttachmentScreen';
import { MessagesTab } from '../../screens/Messages/MessagesTab';
import { ThreadScreen } from '../../screens/Messages/ThreadScreen';
import { ROUTES } from '../types';

export const MESSAGING_AREA: Area = {
  screens: {
    [ROUTES.messageThread]: ThreadScreen,
    [ROUTES.messageAttachment]: MessageAttachmentScreen,
    [ROUTES.reviewItem]: ReviewItemScreen,
  },
  navigationItems: [
    {
      route: ROUTES.inbox,
      labelKey: 'inbox.title',
      icon: Inbox,
      component: InboxScreen,
      isPrimary: true,
      useBadgeCount: useInboxBadgeCount,
    },
  ],
  recordTabs: [
    {
      key: 'messages',
      labelKey: 'messaging.tab',
      icon: MessagesSquare,
      order: 80,
      component: MessagesTab,
    },
  ],
  slots: {
    workspaceTasks: [MessageAlerts],
    background: [UrgentBanner],
    reviewItemActions: [EmailReviewActions],
  },
};
