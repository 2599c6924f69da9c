import Sheet from 'lucide-react-native/icons/sheet';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { DateRange } from '../../domain/reports/range';
import { ADMIN_ROLES } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { useHasRole } from '../../queries/practice';
import { buildCsvFile } from '../../services/export/csv';
import { buildEpisodesCsv } from '../../services/export/episodesCsv';
import { Button } from '../common/Button';
import { useShareFile } from './useShareFile';

interface Props {
  /** Resolves to null when the range that the user typed is refused. */
  getRange(): DateRange | Promise<DateRange | null>;
  variant?: ComponentProps<typeof Button>['variant'];
}

/** Exports one row per episode. Only an admin sees it. */
export function EpisodeExportButton({ getRange, variant }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showAlert = useShowAlert();
  const shareFile = useShareFile();
  const { database } = useWorkspace();
  const exporting = useAction(async () => {
    const range = await getRange();
    if (!range) {
      return;
    }
    const { chunks, rowCount } = await buildEpisodesCsv(database, formatter, range);
    if (rowCount === 0) {
      await showAlert({
        title: t('spreadsheet.noEpisodesTitle'),
        message: t('spreadsheet.episodesHint'),
      });
      return;
    }
    const subject = t('spreadsheet.episodesTitle', {
      from: formatter.formatDate(range.from),
      to: formatter.formatDate(range.to),
    });
    const file = buildCsvFile(t('spreadsheet.episodesTitle', { ...range }), chunks);
    await shareFile(file, { action: 'export', subject });
  });
  return useHasRole(ADMIN_ROLES) ? (
    <Button
      label={t('spreadsheet.exportEpisodes')}
      icon={Sheet}
      variant={variant}
      isBusy={exporting.isRunning}
      onPress={exporting.run}
    />
  ) : null;
}
