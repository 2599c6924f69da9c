import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { findCollection } from '../../../domain/collections/registry';
import type { CollectionName } from '../../../domain/records';
import { hasAnyRole } from '../../../domain/roles';
import { useRoles } from '../../../queries/practice';
import { useRecord } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { RECORD_EDITORS, type RecordEditor } from '../recordEditors';

interface Props {
  label: string;
  /** For a command, its path. */
  collection: string;
  recordId: string;
  clientId: string | null;
}

/** Opens the record's form. Without one that the user may fill in, it opens the client's record. */
export function OpenRecordButton(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const isAddendum = props.collection === 'addenda';
  const addendum = useRecord('addenda', isAddendum ? props.recordId : null).data;
  const collection = (addendum?.recordType ?? props.collection) as CollectionName;
  const record = useRecord(collection, addendum?.recordId ?? props.recordId).data;
  const canWrite = hasAnyRole(useRoles(), findCollection(collection)?.writerRoles ?? []);
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const editor = (RECORD_EDITORS as Record<string, RecordEditor<CollectionName> | null>)[
    collection
  ];
  const { label, clientId } = props;

  if (record === undefined) {
    return null;
  }
  if (!record || !editor || !canWrite) {
    return clientId ? (
      <Button
        label={t('sync.openClient')}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.clientRecord, { clientId })}
      />
    ) : null;
  }
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        onPress={() =>
          'openScreen' in editor ? editor.openScreen(navigation, record) : setIsSheetOpen(true)
        }
      />
      {isSheetOpen &&
        'renderSheet' in editor &&
        editor.renderSheet({ collection, record, onClose: () => setIsSheetOpen(false) })}
    </>
  );
}
