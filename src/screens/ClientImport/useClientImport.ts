import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionalSettings } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { ColumnMapping } from '../../domain/clientImport/columns';
import type { DateOrders } from '../../domain/clientImport/dateOrders';
import type { PlannedRow } from '../../domain/clientImport/plan';
import type { Table } from '../../domain/clientImport/table';
import { toCalendarDate, toInstant } from '../../domain/dates';
import { useAction } from '../../hooks/useAction';
import { planImport, writeImport } from '../../services/clientImport';

/** The chosen file and what the user has said about it. */
export interface ImportSource {
  fileName: string;
  table: Table;
  mapping: ColumnMapping;
  dateAnswers: DateOrders;
}

interface ClientImport {
  source: ImportSource | null;
  plan: PlannedRow[] | null;
  /** From 0 to 1 while rows are checked or written. */
  progress: number | null;
  result: { importedCount: number; skippedCount: number } | null;
  setSource(source: ImportSource | null): void;
  buildPlan(source: ImportSource, dateOrders: DateOrders): void;
  discardPlan(): void;
  importRows(rows: PlannedRow[]): void;
}

export function useClientImport(): ClientImport {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { database, profile } = useWorkspace();
  const settings = useRegionalSettings();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [plan, setPlan] = useState<PlannedRow[] | null>(null);
  const [fraction, setFraction] = useState(0);
  const [result, setResult] = useState<ClientImport['result']>(null);

  const planning = useAction(async ({ table, mapping }: ImportSource, dateOrders: DateOrders) => {
    setFraction(0);
    const now = toInstant(clock.now());
    const today = toCalendarDate(now, settings.timezone);
    const options = { ...settings, now, today, mapping, dateOrders };
    setPlan(await planImport(database, table, options, setFraction));
  });
  const writing = useAction(async (rows: PlannedRow[]) => {
    const context = {
      authorId: profile.userId,
      createdAt: toInstant(clock.now()),
      datingReason: t('clientImport.datingReason'),
    };
    await writeImport(database, rows, context, setFraction);
    const unmergedCount = plan?.filter(row => !row.duplicateOf?.isMerged).length ?? 0;
    setResult({ importedCount: rows.length, skippedCount: unmergedCount - rows.length });
  });

  return {
    source,
    plan,
    progress: planning.isRunning || writing.isRunning ? fraction : null,
    result,
    setSource,
    buildPlan: planning.run,
    discardPlan: () => setPlan(null),
    importRows: writing.run,
  };
}
