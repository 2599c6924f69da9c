import { useState, type ReactElement } from 'react';
import { CriticalEventSheet } from '../../components/Chart/CriticalEventSheet';
import { useBaseServices } from '../../contexts/ServicesContext';
import { toInstant, type Instant } from '../../domain/dates';
import type { LaborChart } from '../../domain/labor/birthChart';
import { buildEntryValues, type EntryValues } from '../../domain/labor/mutations';
import { EntrySheet } from './components/EntrySheet';
import { EventSheet } from './components/EventSheet';

type OpenSheet =
  | { type: 'entry'; entryId?: string; values: EntryValues }
  | { type: 'events'; at: Instant }
  | { type: 'criticalEvent'; eventId: string };

export interface EntrySheets {
  /** Opens the form of a new entry, stamped with the time of this call. */
  openNew(values: Partial<EntryValues> & Pick<EntryValues, 'kind'>): void;
  openEntry(entry: EntryValues & { id: string }): void;
  openEvents(): void;
  openCriticalEvent(eventId: string): void;
  /** The sheet that is open. */
  element: ReactElement | null;
}

export function useEntrySheets(birth: LaborChart): EntrySheets {
  const { clock } = useBaseServices();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const openNew: EntrySheets['openNew'] = values =>
    setSheet({
      type: 'entry',
      values: buildEntryValues(birth, { at: toInstant(clock.now()), ...values }),
    });
  const openEntry: EntrySheets['openEntry'] = entry =>
    setSheet({ type: 'entry', entryId: entry.id, values: entry });

  function renderSheet(): ReactElement | null {
    switch (sheet?.type) {
      case 'entry':
        return <EntrySheet {...sheet} birth={birth} onClose={close} />;
      case 'events':
        return (
          <EventSheet
            birth={birth}
            at={sheet.at}
            onOpenNew={openNew}
            onOpenEntry={openEntry}
            onClose={close}
          />
        );
      case 'criticalEvent':
        return <CriticalEventSheet eventId={sheet.eventId} onClose={close} />;
      default:
        return null;
    }
  }

  return {
    openNew,
    openEntry,
    openEvents: () => setSheet({ type: 'events', at: toInstant(clock.now()) }),
    openCriticalEvent: eventId => setSheet({ type: 'criticalEvent', eventId }),
    element: renderSheet(),
  };
}
