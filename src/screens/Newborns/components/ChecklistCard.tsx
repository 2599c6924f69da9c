import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useBaseServices } from '../../../contexts/ServicesContext';
import { findRecord } from '../../../domain/chart';
import { CHECKLIST_ITEMS, CHECKLIST_ITEM_FIELDS } from '../../../domain/collections/labor/newborns';
import { toInstant, type Instant } from '../../../domain/dates';
import type { BirthChart } from '../../../domain/labor/birthChart';
import { deriveChecklistItemId } from '../../../domain/labor/ids';
import { assessOximetryScreen } from '../../../domain/labor/oximetry';
import { createAfterBirthRule } from '../../../domain/labor/rules';
import type { ChecklistItem, Newborn } from '../../../domain/labor/types';
import { buildDocument, type PathValues } from '../../../domain/paths';
import { joinParts } from '../../../services/formatting/formatter';
import { describeChecklistItem, formatNewbornName } from '../../../services/formatting/labor';
import type { Tone } from '../../../styles/theme';

const OXIMETRY_TONES = { pass: 'success', repeat: 'warning', fail: 'danger' } as const;

function getItemTone(item: ChecklistItem): Tone {
  const result = assessOximetryScreen(item.oximetry);
  if (result) {
    return OXIMETRY_TONES[result];
  }
  return item.status === 'done' ? 'success' : 'warning';
}

/** Each item is a record of its own, so it can be completed after the newborn is signed off. */
export function ChecklistCard({
  birth,
  newborn,
}: {
  birth: BirthChart;
  newborn: Newborn;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useBaseServices();
  const [opened, setOpened] = useState<{ item: ChecklistItem['item']; at: Instant } | null>(null);

  function renderOximetryResult(values: PathValues): ReactElement | null {
    const result = assessOximetryScreen((buildDocument(values) as Partial<ChecklistItem>).oximetry);
    return (
      result && (
        <Notice
          tone={OXIMETRY_TONES[result]}
          message={t(`checklist.oximetryExplanations.${result}`)}
        />
      )
    );
  }

  return (
    <Card title={t('checklist.title')} gap="none">
      <DividedList>
        {CHECKLIST_ITEMS.map(name => {
          const itemId = deriveChecklistItemId(newborn.id, name);
          const item = findRecord(birth.chart, 'newbornChecklistItems', itemId);
          return (
            <ListRow
              key={name}
              title={t(`checklist.fields.itemOptions.${name}`)}
              subtitle={item ? joinParts(formatter.formatDateTime(item.at), item.notes) : undefined}
              trailing={
                item && (
                  <Chip label={describeChecklistItem(formatter, item)} tone={getItemTone(item)} />
                )
              }
              onPress={() => setOpened({ item: name, at: toInstant(clock.now()) })}
            />
          );
        })}
      </DividedList>
      {opened && (
        <RecordFormSheet
          collection="newbornChecklistItems"
          recordId={deriveChecklistItemId(newborn.id, opened.item)}
          defaults={{ ...opened, clientId: newborn.clientId, newbornId: newborn.id }}
          title={t(`checklist.fields.itemOptions.${opened.item}`)}
          subtitle={formatNewbornName(formatter, birth, newborn)}
          sections={[{ fields: CHECKLIST_ITEM_FIELDS }]}
          getRules={baseValues => [createAfterBirthRule(baseValues, 'at', newborn)]}
          renderSectionFooter={(_, values) => renderOximetryResult(values)}
          deleteLabel={t('common.delete')}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}
