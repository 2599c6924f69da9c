import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/Sheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { RESOLUTIONS } from '../../../domain/collections/reminders';
import { toInstant } from '../../../domain/dates';
import { getFullName } from '../../../domain/names';
import type { Client } from '../../../domain/records';
import { buildCompletion, buildReopening } from '../../../domain/reminders/items';
import type { ReminderItem, StoredReminder } from '../../../domain/reminders/types';
import { useAction } from '../../../hooks/useAction';
import { useRecord } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { describeReminder } from '../../../services/formatting/reminders';
import { ReminderSheet } from './ReminderSheet';

export interface ReminderActions {
  add(client: Client | null): void;
  open(item: ReminderItem): void;
  /** Marks an open reminder done, and reopens a done one. */
  toggle(item: ReminderItem): void;
  /** The caller renders both. */
  sheet: ReactNode;
  undoNotice: ReactNode;
}

export function useReminderActions(): ReminderActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { write } = useWorkspace();
  const navigation = useAppNavigation();
  const [edited, setEdited] = useState<{ item?: ReminderItem; client: Client | null } | null>(null);
  const [resolving, setResolving] = useState<ReminderItem | null>(null);
  const [lastDoneId, setLastDoneId] = useState<string | null>(null);
  const lastDone = useRecord('reminders', lastDoneId).data;

  const reopening = useAction((reminder: StoredReminder) => write([buildReopening(reminder)]));
  const completion = useAction(
    async (item: ReminderItem, resolution?: StoredReminder['resolution']) => {
      await write([
        buildCompletion(item, describeReminder(t, item), toInstant(clock.now()), resolution),
      ]);
      setResolving(null);
      setLastDoneId(item.id);
    },
  );

  function open(item: ReminderItem): void {
    const { reportId, reviewItemId } = item.suggestion ?? {};
    if (reviewItemId) {
      navigation.navigate(ROUTES.reviewItem, { itemId: reviewItemId });
    } else if (reportId && item.client) {
      navigation.navigate(ROUTES.labReport, { clientId: item.client.id, reportId });
    } else {
      setEdited({ item, client: item.client });
    }
  }

  function toggle(item: ReminderItem): void {
    if (item.stored?.done) {
      reopening.run(item.stored);
    } else if (item.kind === 'rhImmuneGlobulin') {
      setResolving(item);
    } else {
      completion.run(item);
    }
  }

  const resolutionSheet = resolving && (
    <Sheet
      title={t('reminder.fields.kindOptions.rhImmuneGlobulin')}
      subtitle={resolving.client ? getFullName(resolving.client) : undefined}
      onClose={() => setResolving(null)}
    >
      <DividedList>
        {RESOLUTIONS.map(resolution => (
          <ListRow
            key={resolution}
            title={t(`reminder.fields.resolutionOptions.${resolution}`)}
            subtitle={t(`reminder.resolutionHints.${resolution}`)}
            onPress={() => completion.run(resolving, resolution)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
  return {
    add: client => setEdited({ client }),
    open,
    toggle,
    sheet: edited ? <ReminderSheet {...edited} onClose={() => setEdited(null)} /> : resolutionSheet,
    undoNotice: lastDone?.done && (
      <Column paddingY="sm">
        <Notice
          tone="success"
          message={t('reminders.markedDone', { text: lastDone.text })}
          action={
            <Button
              label={t('reminders.undo')}
              variant="text"
              onPress={() => reopening.run(lastDone)}
            />
          }
        />
      </Column>
    ),
  };
}
