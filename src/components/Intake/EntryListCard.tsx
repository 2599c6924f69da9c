import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../domain/ids';
import { ENTRY_LISTS } from '../../domain/paperwork/historySteps';
import type {
  EntryCollection,
  Intake,
  IntakeActions,
  NewEntry,
} from '../../domain/paperwork/intake';
import { filterValues } from '../../domain/paths';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Checkbox } from '../common/Checkbox';
import { DividedList, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { FormSections } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';

interface Props {
  collection: EntryCollection;
  intake: Intake;
  actions: IntakeActions;
  removableIds: readonly string[];
  onAdded(entryId: string): void;
}

export function EntryListCard({
  collection,
  intake,
  actions,
  removableIds,
  onAdded,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { noneFlag } = ENTRY_LISTS[collection];
  const labels = `intake.lists.${collection}`;
  const entries = intake.entries.filter(entry => entry.collection === collection);
  const removal = useAction(actions.removeEntry);
  const confirmation = useAction(actions.saveHistory);
  return (
    <Card title={t(`${labels}.title`)}>
      <Text color="textSecondary">{t(`${labels}.message`)}</Text>
      {entries.length > 0 && (
        <DividedList>
          {entries.map(entry => {
            const title = t(`${labels}.${entry.title ? 'entry' : 'untitled'}`, {
              title: entry.title,
            });
            const isRemovable = removableIds.includes(entry.id);
            return (
              <ListRow
                key={entry.id}
                title={title}
                subtitle={isRemovable ? undefined : t('intake.onFile')}
                trailing={
                  isRemovable && (
                    <IconButton
                      icon={Trash}
                      label={t('intake.removeEntry', { title })}
                      color="danger"
                      onPress={() => removal.run(entry)}
                    />
                  )
                }
              />
            );
          })}
        </DividedList>
      )}
      {noneFlag && entries.length === 0 && (
        <Checkbox
          label={t(`${labels}.none`)}
          isChecked={intake.client[noneFlag] === true}
          onChange={isChecked => confirmation.run({ details: { [noneFlag]: isChecked } })}
        />
      )}
      <Button
        label={t(`${labels}.add`)}
        icon={Plus}
        variant="secondary"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <EntrySheet
          collection={collection}
          title={t(`${labels}.add`)}
          onSave={async entry => onAdded(await actions.addEntry(entry))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}

interface SheetProps {
  collection: EntryCollection;
  title: string;
  onSave(entry: NewEntry): Promise<void>;
  onClose(): void;
}

function EntrySheet({ collection, title, onSave, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { fields, rules } = ENTRY_LISTS[collection];
  const [id] = useState(createId);
  const form = useFieldForm({ fields, rules, baseValues: {} });
  const saving = useAction(async () => {
    const values = await form.validate();
    if (values) {
      await onSave({ id, collection, values: filterValues(values, (_, value) => value != null) });
      onClose();
    }
  });

  async function requestClose(): Promise<void> {
    const isEmpty = Object.values(form.getValues()).every(value => value == null);
    if (isEmpty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={<Button label={t('common.save')} isBusy={saving.isRunning} onPress={saving.run} />}
    >
      <FormSections form={form} sections={[{ fields }]} onSubmit={saving.run} isPlain />
    </Sheet>
  );
}
