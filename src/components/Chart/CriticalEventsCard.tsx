import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { isLateEntry } from '../../domain/labor/timeline';
import type { RecordOf } from '../../domain/records';
import { useUserName } from '../../queries/practice';
import { describeCriticalEvent } from '../../services/formatting/criticalEvents';
import { joinParts } from '../../services/formatting/formatter';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { DividedList, ListRow } from '../common/ListRow';
import { SyncStateChip } from '../Record/RecordStatus';
import { CriticalEventSheet } from './CriticalEventSheet';

type CriticalEvent = RecordOf<'criticalEvents'>;

export function CriticalEventsCard({ events }: { events: CriticalEvent[] }): ReactElement | null {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  if (events.length === 0) {
    return null;
  }
  return (
    <Card title={t('criticalEvent.title')} gap="none" background="dangerSubtle">
      <DividedList>
        {[...events].reverse().map(event => (
          <EventRow key={event.id} event={event} onPress={() => setOpenId(event.id)} />
        ))}
      </DividedList>
      {openId && <CriticalEventSheet eventId={openId} onClose={() => setOpenId(null)} />}
    </Card>
  );
}

function EventRow({ event, onPress }: { event: CriticalEvent; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      leading={<Icon icon={Siren} color="danger" />}
      title={describeCriticalEvent(formatter, event)}
      subtitle={joinParts(
        t('criticalEvent.urgent'),
        event.birthOrder != null && t('criticalEvent.baby', { birthOrder: event.birthOrder }),
        formatter.formatDateTime(event.at),
        isLateEntry(event.at, event.createdAt) && t('criticalEvent.lateEntry'),
        useUserName(event.createdBy),
      )}
      trailing={<SyncStateChip syncState={event.syncState} />}
      onPress={onPress}
    />
  );
}
