import { MessageAlerts } from '../../components/Messaging/MessageAlerts';
import type { Area } from '../../contexts/AreasContext';

export const MESSAGING_AREA: Area = {
  slots: { workspaceTasks: [MessageAlerts] },
};
