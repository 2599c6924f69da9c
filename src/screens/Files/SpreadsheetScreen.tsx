import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { EpisodeExportButton } from '../../components/Files/EpisodeExportButton';
import { useShareFile } from '../../components/Files/useShareFile';
import { FormSections } from '../../components/Form/FormSections';
import { useFieldForm } from '../../components/Form/useFieldForm';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { canReadCollection, getCollection } from '../../domain/collections/registry';
import { SPREADSHEET_GROUPS } from '../../domain/export/spreadsheetKinds';
import type { CollectionName } from '../../domain/records';
import {
  RANGE_FIELDS,
  checkRangeOrder,
  getPresetRange,
  type DateRange,
} from '../../domain/reports/range';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { useRecordCounts } from '../../queries/files';
import { useRoles } from '../../queries/practice';
import { buildCsvFile } from '../../services/export/csv';
import { buildRecordsCsv } from '../../services/export/recordsCsv';
import { SIZE } from '../../styles/theme';

export function SpreadsheetScreen(): ReactElement {
  const { t } = useTranslation();
  const counts = useRecordCounts();
  const roles = useRoles();
  return (
    <Screen header={<StackHeader title={t('spreadsheet.title')} />}>
      <ScrollContent maxWidth={SIZE.formWidth}>
        <Notice tone="warning" message={t('spreadsheet.notEncrypted')} />
        <EpisodesCard />
        <QueryState query={counts}>
          {totals =>
            Object.entries(SPREADSHEET_GROUPS).map(([group, names]) => {
              const listedNames = names.filter(
                name => totals[name] && canReadCollection(name, roles),
              );
              return (
                listedNames.length > 0 && (
                  <Card key={group} title={t(`spreadsheet.groups.${group}`)} gap="none">
                    <DividedList>
                      {listedNames.map(name => (
                        <CollectionRow key={name} collection={name} count={totals[name] ?? 0} />
                      ))}
                    </DividedList>
                  </Card>
                )
              );
            })
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

function EpisodesCard(): ReactElement {
  const { t } = useTranslation();
  const form = useFieldForm({
    fields: RANGE_FIELDS,
    baseValues: { ...getPresetRange('thisYear', useToday()) },
    rules: [checkRangeOrder],
  });
  async function getRange(): Promise<DateRange | null> {
    const values = await form.validate();
    return values && { from: String(values.from), to: String(values.to) };
  }
  return (
    <Card title={t('spreadsheet.kinds.episodes')}>
      <Text color="textSecondary">{t('spreadsheet.episodesHint')}</Text>
      <FormSections form={form} sections={[{ fields: RANGE_FIELDS }]} isPlain />
      <EpisodeExportButton getRange={getRange} />
    </Card>
  );
}

function CollectionRow({
  collection,
  count,
}: {
  collection: CollectionName;
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const shareFile = useShareFile();
  const { database } = useWorkspace();
  const [progress, setProgress] = useState(0);
  const title = t([`spreadsheet.kinds.${collection}`, getCollection(collection).labelKey]);
  const exporting = useAction(async () => {
    setProgress(0);
    const chunks = await buildRecordsCsv(database, formatter, collection, setProgress);
    await shareFile(buildCsvFile(`${title} ${today}`, chunks), {
      action: 'export',
      subject: t('spreadsheet.auditSubject', { title }),
    });
  });
  return (
    <ListRow
      title={title}
      subtitle={
        exporting.isRunning
          ? t('files.preparing', { percent: Math.round(progress * 100) })
          : t('spreadsheet.rowCount', { count })
      }
      trailing={
        <IconButton
          icon={Download}
          label={t('spreadsheet.exportKind', { title })}
          onPress={exporting.run}
        />
      }
    />
  );
}
