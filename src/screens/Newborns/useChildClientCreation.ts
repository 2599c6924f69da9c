import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { BirthChart } from '../../domain/labor/birthChart';
import { buildChildClient } from '../../domain/labor/mutations';
import { getBabyLetter, type Newborn } from '../../domain/labor/types';
import { formatBabyLabel } from '../../services/formatting/labor';

/** Returns a function that creates a baby's own client record, linked to the mother's. */
export function useChildClientCreation(birth: BirthChart): (newborn: Newborn) => Promise<unknown> {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  return newborn =>
    workspace.write(
      buildChildClient(birth.chart.client, newborn, {
        defaultName: formatBabyLabel(formatter, birth, getBabyLetter(newborn)),
        timezone: formatter.settings.timezone,
      }),
    );
}
