import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyAddenda } from '../../domain/chart';
import { getCollection } from '../../domain/collections/registry';
import { defineFields, type Field, type RecordRule } from '../../domain/fields/definition';
import { buildCreate, type Mutation } from '../../domain/mutations';
import { filterValues, pickChangedValues, type PathValues } from '../../domain/paths';
import type { Addendum, CollectionName } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import type { FormSnapshot } from '../../queries/formSnapshot';
import { useCanWrite } from '../../queries/practice';
import { useRecord, useRecords } from '../../queries/records';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { FormProblemSummary } from '../Form/FormProblemSummary';
import { FormSections } from '../Form/FormSections';
import { RecordFormLoader } from './RecordFormLoader';
import { useRecordForm } from './useRecordForm';

/** The addendum's own inputs are nested, so they cannot collide with the record's paths. */
const ADDENDUM_FIELDS = defineFields('addendum.fields', {
  'addendum.kind': {
    type: 'choice',
    options: ['note', 'correction', 'enteredInError'],
    isRequired: true,
  },
  'addendum.text': { type: 'multiline', isRequired: true },
});

interface Props {
  collection: CollectionName;
  recordId: string;
  /** The record's fields that a correction can amend. */
  fields: readonly Field[];
}

/** "Add addendum", with the sheet that it opens. */
export function AddendumButton(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const record = useRecord(props.collection, props.recordId).data;
  const addenda = useRecords('addenda', { parentId: props.recordId }).data;
  const [isOpen, setIsOpen] = useState(false);
  if (!useCanWrite('addenda') || record === null) {
    return null;
  }
  const defaults = record &&
    addenda && {
      ...applyAddenda(record, addenda),
      signedOff: false,
      addendum: { kind: 'note' },
    };
  return (
    <>
      <Button label={t('addendum.add')} onPress={() => setIsOpen(true)} grow />
      {isOpen && defaults && (
        <RecordFormLoader
          target={{ collection: 'addenda', defaults, draftScope: props.recordId }}
          renderFallback={() => null}
        >
          {snapshot => (
            <AddendumSheet {...props} snapshot={snapshot} onClose={() => setIsOpen(false)} />
          )}
        </RecordFormLoader>
      )}
    </>
  );
}

function isCorrection(values: PathValues): boolean {
  return values['addendum.kind'] === 'correction';
}

function AddendumSheet({
  collection,
  recordId,
  fields,
  onClose,
  snapshot,
}: Props & { snapshot: FormSnapshot; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const correctableFields = fields
    .filter(field => field.type !== 'multiline')
    .map(field => ({
      ...field,
      isVisible: (values: PathValues) =>
        isCorrection(values) && (field.isVisible?.(values) ?? true),
    }));
  const sections = [
    { fields: ADDENDUM_FIELDS },
    { titleKey: 'addendum.correctedValues', fields: correctableFields },
  ];

  function listCorrections(values: PathValues): NonNullable<Addendum['changes']> {
    const changes = filterValues(
      pickChangedValues(snapshot.baseValues, values),
      path => !path.startsWith('addendum.'),
    );
    return Object.entries(changes).map(([field, value]) => ({ field, value }));
  }

  const requireCorrection: RecordRule = (values): ReturnType<RecordRule> =>
    isCorrection(values) && listCorrections(values).length === 0
      ? { 'addendum.kind': { messageKey: 'addendum.nothingCorrected' } }
      : {};

  function buildMutations(values: PathValues): Mutation[] {
    const addendum = {
      recordType: collection,
      recordId,
      kind: values['addendum.kind'] as Addendum['kind'],
      text: String(values['addendum.text']),
      changes: isCorrection(values) ? listCorrections(values) : null,
    };
    return [buildCreate('addenda', addendum, snapshot.recordId)];
  }

  const form = useRecordForm(snapshot, {
    sections,
    buildMutations,
    getRules: () => [requireCorrection, ...(getCollection(collection).rules ?? [])],
  });
  const saving = useAction(async () => (await form.save()) && onClose());
  const closing = useAction(async () => (await form.confirmDiscard()) && onClose());
  return (
    <Sheet
      title={t('addendum.name')}
      subtitle={t('addendum.permanent')}
      onClose={closing.run}
      footer={
        <>
          <FormProblemSummary form={form} />
          <Button label={t('addendum.save')} onPress={saving.run} isBusy={saving.isRunning} />
        </>
      }
    >
      <FormSections form={form} sections={sections} isPlain />
    </Sheet>
  );
}
