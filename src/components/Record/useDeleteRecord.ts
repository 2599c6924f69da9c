import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { findCollection } from '../../domain/collections/registry';
import type { Mutation } from '../../domain/mutations';
import type { BaseRecord, CollectionName } from '../../domain/records';
import { hasAnyRole } from '../../domain/roles';
import { useAction, type Action } from '../../hooks/useAction';
import { useMembership } from '../../queries/practice';
import { useRecord } from '../../queries/records';
import { planDeletion } from '../../services/database/deletion';
import type { RecordForm } from './useRecordForm';

/** Returns a function that asks, deletes a draft with its children, and resolves to whether it did. */
export function useDeleteRecord(): (
  collection: CollectionName,
  record: BaseRecord,
  relatedMutations?: Mutation[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const workspace = useWorkspace();
  const { user } = useMembership();

  return async (collection, record, relatedMutations = []) => {
    const { mutations, isBlocked } = await planDeletion(workspace.database, collection, record);
    const definitions = mutations.flatMap(mutation => findCollection(mutation.collection) ?? []);
    if (
      isBlocked ||
      definitions.some(definition => !hasAnyRole(user.roles, definition.writerRoles))
    ) {
      await showAlert({
        title: t('deletion.blockedTitle'),
        message: t(isBlocked ? 'deletion.blocked' : 'errors.forbidden'),
      });
      return false;
    }
    const children = definitions.slice(0, -1);
    const childLines = [...new Set(children)].map(definition =>
      t('deletion.child', {
        name: t(definition.labelKey),
        total: children.filter(child => child === definition).length,
      }),
    );
    const isConfirmed = await showAlert({
      title: t('deletion.title'),
      message: [
        t('deletion.message'),
        ...(children.length > 0 ? [t('deletion.alsoDeletes'), ...childLines] : []),
      ].join('\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await workspace.write([...mutations, ...relatedMutations]);
    }
    return isConfirmed;
  };
}

/** Deletes the record of an open form. Null when the form has nothing to delete. */
export function useFormDeletion(form: RecordForm, onDeleted: () => void): Action<[]> | null {
  const { collection, recordId, baseVersion, isNew } = form.snapshot;
  const record = useRecord(collection, recordId).data;
  const deleteRecord = useDeleteRecord();
  const deletion = useAction(async () => {
    if (record && (await deleteRecord(collection, { ...record, version: baseVersion }))) {
      await form.discardDraft();
      onDeleted();
    }
  });
  return record !== null && !isNew && !form.isReadOnly ? deletion : null;
}
