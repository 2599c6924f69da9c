import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { LABOR_EVENTS, POSTPARTUM_EVENTS } from '../../../domain/collections/labor/laborEntries';
import type { Instant } from '../../../domain/dates';
import { hasUnbornBaby, type LaborChart } from '../../../domain/labor/birthChart';
import { buildEntryValues, type EntryValues } from '../../../domain/labor/mutations';
import { buildCreate } from '../../../domain/mutations';
import { useAction } from '../../../hooks/useAction';
import { ButtonGrid } from './ButtonGrid';
import { ENTRY_ICONS } from './entryIcons';

interface Props {
  birth: LaborChart;
  /** The time at which the sheet was opened. */
  at: Instant;
  onOpenNew(values: EntryValues): void;
  onOpenEntry(entry: EntryValues & { id: string }): void;
  onClose(): void;
}

/** One tap records an event. The time is stored before any details are asked for. */
export function EventSheet({ birth, at, onOpenNew, onOpenEntry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const isInLabor = hasUnbornBaby(birth);
  const events = new Set([
    ...(isInLabor ? LABOR_EVENTS : []),
    ...(birth.attendedNewborns.length > 0 || !isInLabor ? POSTPARTUM_EVENTS : []),
  ]);
  const recording = useAction(async (values: EntryValues) => {
    const mutation = buildCreate('laborEntries', buildEntryValues(birth, values));
    await workspace.write([mutation]);
    if (values.kind === 'membranes') {
      onOpenEntry({ ...values, id: mutation.recordId });
    } else {
      onClose();
    }
  });
  return (
    <Sheet
      title={t('laborEntry.fields.kindOptions.event')}
      subtitle={t('labor.stampedAt', { time: formatter.formatTime(at) })}
      onClose={onClose}
    >
      {isInLabor && (
        <Button
          label={t('laborEntry.fields.kindOptions.membranes')}
          icon={ENTRY_ICONS.membranes}
          isLarge
          onPress={() => recording.run({ kind: 'membranes', at })}
        />
      )}
      <ButtonGrid>
        {[...events].map(event => (
          <Button
            key={event}
            label={t(`laborEntry.fields.eventOptions.${event}`)}
            variant={event === 'cordProlapse' || event === 'seizure' ? 'danger' : 'secondary'}
            isLarge
            onPress={() => recording.run({ kind: 'event', event, at })}
          />
        ))}
        <Button
          label={t('labor.writeNote')}
          icon={ENTRY_ICONS.event}
          variant="secondary"
          isLarge
          onPress={() => onOpenNew({ kind: 'event', event: 'note', at })}
        />
      </ButtonGrid>
    </Sheet>
  );
}
