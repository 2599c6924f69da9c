import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { planFeeImport, readFeeFile, type FeeProblem } from '../../domain/billing/feeImport';
import type { Fee } from '../../domain/billing/types';
import { toInstant } from '../../domain/dates';
import { useAction, type Action } from '../../hooks/useAction';
import { joinParts } from '../../services/formatting/formatter';

const MAX_LISTED_COUNT = 5;

/** Picks a CSV file, shows what it would change, and imports all of it or nothing. */
export function useFeeImport(fees: readonly Fee[]): Action<[]> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showAlert = useShowAlert();
  const workspace = useWorkspace();
  const { filePicker, clock } = useServices();

  function describeProblem({ messageKey, parameters, rowNumber, labelKey }: FeeProblem): string {
    const message = t(messageKey, { ...parameters });
    return labelKey
      ? t('billing.feeImport.rowProblem', { rowNumber, label: t(labelKey), message })
      : message;
  }

  function listFirstLines(lines: string[]): string {
    const count = lines.length - MAX_LISTED_COUNT;
    return [
      ...lines.slice(0, MAX_LISTED_COUNT),
      ...(count > 0 ? [t('billing.feeImport.more', { count })] : []),
    ].join('\n');
  }

  return useAction(async () => {
    const file = await filePicker.pickDocument(['csv']);
    if (!file) {
      return;
    }
    const context = { ...formatter.settings, now: toInstant(clock.now()) };
    const { rows, problems } = readFeeFile(file.bytes, context);
    if (problems.length > 0) {
      const message = listFirstLines(problems.map(describeProblem));
      await showAlert({ title: t('billing.feeImport.refused'), message });
      return;
    }
    const mutations = planFeeImport(rows, fees);
    const addedCount = mutations.filter(mutation => mutation.kind === 'create').length;
    const lines = rows.map(row =>
      joinParts(row.code, row.description, formatter.formatMoney(row.amountCents ?? 0)),
    );
    const isConfirmed = await showAlert({
      title: t('billing.feeImport.confirm', {
        addedCount,
        updatedCount: mutations.length - addedCount,
      }),
      message: listFirstLines(lines),
      confirmLabel: t('billing.feeImport.confirmAction'),
    });
    if (isConfirmed) {
      await workspace.write(mutations);
    }
  });
}
