import Ambulance from 'lucide-react-native/icons/ambulance';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { assessEntry } from '../../../domain/alerts/labor';
import { countBabies, type LaborChart } from '../../../domain/labor/birthChart';
import {
  buildTimeline,
  findDuplicateIds,
  isAddedAfterSignOff,
  isLateEntry,
  type TimelineItem,
} from '../../../domain/labor/timeline';
import { BABY_LETTERS, getBabyLetter } from '../../../domain/labor/types';
import { flattenDocument } from '../../../domain/paths';
import { useRecords } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { describeCriticalEvent } from '../../../services/formatting/criticalEvents';
import { joinParts } from '../../../services/formatting/formatter';
import {
  describeEntry,
  formatBabyLabel,
  formatTransferTitle,
} from '../../../services/formatting/labor';
import type { EntrySheets } from '../useEntrySheets';
import { ENTRY_ICONS } from './entryIcons';
import { TimelineRow, type TimelineContent } from './TimelineRow';

const INITIAL_ROW_COUNT = 12;
const PAGE_ROW_COUNT = 50;

export function TimelineCard({
  birth,
  sheets,
}: {
  birth: LaborChart;
  sheets: EntrySheets;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const users = useRecords('users').data;
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const { clientId } = birth.labor;
  const items = buildTimeline(birth);
  const duplicateIds = findDuplicateIds(birth.entries);

  function describeItem(item: TimelineItem): TimelineContent {
    switch (item.type) {
      case 'entry': {
        const entry = item.record;
        return {
          ...describeEntry(formatter, birth, entry),
          icon: ENTRY_ICONS[entry.kind],
          isUrgent: entry.kind === 'emergency',
          findings: entry.isEnteredInError ? [] : assessEntry(flattenDocument(entry), birth),
          warnings: [
            duplicateIds.has(entry.id) && t('labor.possibleDuplicate'),
            isAddedAfterSignOff(birth.labor, entry) && t('labor.afterSignOff'),
          ].filter(label => label !== false),
          onPress: () => sheets.openEntry(entry),
        };
      }
      case 'birth':
        return {
          icon: ENTRY_ICONS.babyVitals,
          title: t('labor.bornTitle', {
            baby: formatBabyLabel(formatter, birth, getBabyLetter(item.record)),
          }),
          detail: joinParts(
            item.record.outcome === 'stillbirth' && t('newborn.fields.outcomeOptions.stillbirth'),
            countBabies(birth) > 1 && item.record.firstName,
            item.record.birthTimeReason &&
              t('labor.timeCorrected', { reason: item.record.birthTimeReason }),
          ),
          onPress: () =>
            navigation.navigate(ROUTES.newborn, {
              clientId,
              newbornId: item.record.id,
              step: 'birth',
            }),
        };
      case 'transfer':
        return {
          icon: Ambulance,
          isUrgent: !item.record.cancelledAt,
          title: formatTransferTitle(formatter, birth, item.record),
          detail: joinParts(item.record.cancellationReason ?? item.record.reason),
          onPress: () =>
            navigation.navigate(ROUTES.transfer, { clientId, transferId: item.record.id }),
        };
      case 'criticalEvent': {
        const { birthOrder, id } = item.record;
        return {
          icon: ENTRY_ICONS.emergency,
          isUrgent: true,
          title: t('criticalEvent.name'),
          detail: joinParts(
            birthOrder != null && formatBabyLabel(formatter, birth, BABY_LETTERS[birthOrder - 1]),
            describeCriticalEvent(formatter, item.record),
          ),
          onPress: () => sheets.openCriticalEvent(id),
        };
      }
    }
  }

  const rows = items.slice(0, rowLimit).map(item => ({ item, day: formatter.formatDay(item.at) }));
  return (
    <Card title={t('labor.timeline')} titleSuffix={rows[0]?.day} gap="none" paddingY="md">
      {rows.length === 0 && <Text color="textSecondary">{t('labor.emptyTimeline')}</Text>}
      {rows.map(({ item, day }, index) => (
        <Fragment key={item.record.id}>
          <Divider />
          {index > 0 && day !== rows[index - 1].day && (
            <Text variant="labelStrong" color="textSecondary">
              {day}
            </Text>
          )}
          <TimelineRow
            {...describeItem(item)}
            record={item.record}
            time={formatter.formatTime(item.at)}
            authorName={users?.find(user => user.id === item.record.createdBy)?.name}
            lateEntryTime={
              isLateEntry(item.at, item.record.createdAt)
                ? formatter.formatDateTime(item.record.createdAt)
                : undefined
            }
          />
        </Fragment>
      ))}
      {items.length > rowLimit && (
        <Button
          label={t('labor.showEarlier', { total: items.length - rowLimit })}
          variant="text"
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
