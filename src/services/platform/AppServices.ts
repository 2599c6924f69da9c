import type { FileServices } from './fileServices';
import type { KeepAwakeServices } from './keepAwakeServices';
import type { NotificationServices } from './notificationServices';
import type { PdfViewServices } from './pdfViewServices';
import type { CoreServices } from './types';

/** The device's capabilities. Each entry point builds one and passes it to `App`. */
export type AppServices = CoreServices &
  FileServices &
  PdfViewServices &
  NotificationServices &
  KeepAwakeServices;
