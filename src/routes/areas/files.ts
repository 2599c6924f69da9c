import type { Area } from '../../contexts/AreasContext';
import { AttachmentScreen } from '../../screens/Files/AttachmentScreen';
import { ROUTES } from '../types';

export const FILES_AREA: Area = {
  screens: { [ROUTES.attachment]: AttachmentScreen },
  recordOpeners: {
    attachments: (navigation, { clientId, recordId }) =>
      navigation.navigate(ROUTES.attachment, { clientId, attachmentId: recordId }),
  },
};
