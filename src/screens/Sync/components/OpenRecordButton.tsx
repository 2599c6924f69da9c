import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { useAreas } from '../../../contexts/AreasContext';
import type { CollectionName } from '../../../domain/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';

interface Props {
  label: string;
  collection: string;
  recordId: string;
  clientId: string | null;
}

/** Opens the record's own form when an area provides one, and otherwise its client. */
export function OpenRecordButton({
  label,
  collection,
  recordId,
  clientId,
}: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const openRecord = useAreas()
    .map(area => area.recordOpeners?.[collection as CollectionName])
    .find(Boolean);
  if (!clientId) {
    return null;
  }
  return (
    <Button
      label={label}
      variant="secondary"
      onPress={() =>
        openRecord
          ? openRecord(navigation, { recordId, clientId })
          : navigation.navigate(ROUTES.clientRecord, { clientId })
      }
    />
  );
}
