import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { getCollection } from '../../domain/collections/registry';
import { listFields, type FormSection, type RecordRule } from '../../domain/fields/definition';
import type { FormInputs } from '../../domain/fields/form';
import { buildCreate, buildSignOff, buildUpdate, type Mutation } from '../../domain/mutations';
import { buildDocument, pickChangedValues, type PathValues } from '../../domain/paths';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import type { FormSnapshot } from '../../queries/formSnapshot';
import { useCanWrite } from '../../queries/practice';
import { removeFormDraft, writeFormDraft } from '../../services/database/formDrafts';
import { useFieldForm, type FieldForm } from '../Form/useFieldForm';

export interface RecordFormOptions {
  sections: readonly FormSection[];
  /** Rules besides the collection's own. They receive the values that the form opened with. */
  getRules?(baseValues: PathValues): RecordRule[];
  /** Values to store that follow from the inputs, such as an EDD. */
  deriveValues?(values: PathValues, isSigningOff: boolean): PathValues;
  /** A last question before writing, such as a duplicate warning. */
  confirmSave?(values: PathValues, isNew: boolean): Promise<boolean>;
  /** Further writes that commit together with the record. */
  getRelatedMutations?(values: PathValues, recordId: string): Mutation[];
  /** Replaces the default writes, for a form whose fields are not the record's own. */
  buildMutations?(values: PathValues): Mutation[];
  isReadOnly?: boolean;
}

export interface RecordForm extends FieldForm {
  snapshot: FormSnapshot;
  isReadOnly: boolean;
  /** Set when the form draft could not be stored, as on a full disk. */
  autosaveError: unknown;
  hasUnsavedChanges(): boolean;
  /** Resolves to whether the record was written. A form saves once and then closes. */
  save(options?: { isSigningOff: boolean }): Promise<boolean>;
  /** Asks before dropping unsaved input. Resolves to whether the form may close. */
  confirmDiscard(): Promise<boolean>;
  discardDraft(): Promise<void>;
}

function buildRecordMutations(
  snapshot: FormSnapshot,
  values: PathValues,
  isSigningOff: boolean,
): Mutation[] {
  const { collection, recordId, baseValues, baseVersion, isNew } = snapshot;
  const identity = { id: recordId, version: baseVersion };
  const changes = pickChangedValues(baseValues, values);
  const mutations: Mutation[] = [];
  if (isNew) {
    mutations.push(buildCreate(collection, buildDocument(values), recordId));
  } else if (!isSigningOff && Object.keys(changes).length > 0) {
    mutations.push(
      buildUpdate(
        collection,
        { ...buildDocument(baseValues), ...identity },
        buildDocument(changes),
      ),
    );
  }
  if (isSigningOff) {
    mutations.push(buildSignOff(collection, { ...buildDocument(values), ...identity }));
  }
  return mutations;
}

/** A field form over a record: autosaves a form draft, and saves only the changed paths. */
export function useRecordForm(snapshot: FormSnapshot, options: RecordFormOptions): RecordForm {
  const askToDiscard = useConfirmDiscard();
  const workspace = useWorkspace();
  const { collection, draftKey, restoredInputs, ...opened } = snapshot;
  const { baseValues } = opened;
  const canWrite = useCanWrite(collection);
  const isClosed = useRef(false);
  const [autosaveError, setAutosaveError] = useState<unknown>(null);
  const rules = [
    ...(getCollection(collection).rules ?? []),
    ...(options.getRules?.(baseValues) ?? []),
  ];
  const form = useFieldForm(
    { fields: listFields(options.sections), baseValues, rules },
    restoredInputs,
  );
  const [openedInputs] = useState(() => ({ ...form.hookForm.getValues() }));

  function hasUnsavedChanges(): boolean {
    const changedInputs = pickChangedValues(openedInputs, form.hookForm.getValues());
    return (
      !isClosed.current && (restoredInputs !== undefined || Object.keys(changedInputs).length > 0)
    );
  }

  const storeDraft = useEffectEvent((inputs: FormInputs) => {
    if (isClosed.current) {
      return;
    }
    const write = hasUnsavedChanges()
      ? writeFormDraft(workspace.database, draftKey, { ...opened, inputs })
      : removeFormDraft(workspace.database, draftKey);
    write.then(() => setAutosaveError(null), setAutosaveError);
  });
  const { subscribe } = form.hookForm;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe],
  );

  async function save({ isSigningOff } = { isSigningOff: false }): Promise<boolean> {
    const inputValues = isClosed.current ? null : await form.validate();
    if (
      !inputValues ||
      (options.confirmSave && !(await options.confirmSave(inputValues, opened.isNew)))
    ) {
      return false;
    }
    const values = { ...inputValues, ...options.deriveValues?.(inputValues, isSigningOff) };
    const mutations = [
      ...(options.buildMutations?.(values) ?? buildRecordMutations(snapshot, values, isSigningOff)),
      ...(options.getRelatedMutations?.(values, opened.recordId) ?? []),
    ];
    isClosed.current = true;
    try {
      await workspace.write(mutations, transaction => removeFormDraft(transaction, draftKey));
    } catch (error) {
      isClosed.current = false;
      throw error;
    }
    return true;
  }

  async function discardDraft(): Promise<void> {
    isClosed.current = true;
    await removeFormDraft(workspace.database, draftKey);
  }

  async function confirmDiscard(): Promise<boolean> {
    if (!hasUnsavedChanges()) {
      return true;
    }
    const isConfirmed = await askToDiscard();
    if (isConfirmed) {
      await discardDraft();
    }
    return isConfirmed;
  }

  return {
    ...form,
    snapshot,
    isReadOnly: !canWrite || baseValues.signedOff === true || options.isReadOnly === true,
    autosaveError,
    hasUnsavedChanges,
    save,
    confirmDiscard,
    discardDraft,
  };
}
