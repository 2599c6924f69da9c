import type { Area } from '../../contexts/AreasContext';
import { AttachmentScreen } from '../../screens/Files/AttachmentScreen';
import { ChartExportScreen } from '../../screens/Files/ChartExportScreen';
import { ChartHeaderActions } from '../../screens/Files/components/ChartHeaderActions';
import { SpreadsheetScreen } from '../../screens/Files/SpreadsheetScreen';
import { TransferSummaryScreen } from '../../screens/Files/TransferSummaryScreen';
import { ROUTES } from '../types';

export const FILES_AREA: Area = {
  screens: {
    [ROUTES.attachment]: AttachmentScreen,
    [ROUTES.chartExport]: ChartExportScreen,
    [ROUTES.transferSummary]: TransferSummaryScreen,
    [ROUTES.spreadsheets]: SpreadsheetScreen,
  },
  slots: {
    clientHeaderActions: [ChartHeaderActions],
  },
};
