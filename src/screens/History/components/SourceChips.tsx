import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { Column } from '../../../components/common/Layout';
import { SyncStateChip } from '../../../components/Record/RecordStatus';
import type { RecordOf } from '../../../domain/records';

type Props = Pick<RecordOf<'allergies'>, 'source' | 'syncState'>;

/** Marks a row that the client entered, and one that the server does not have yet. */
export function SourceChips({ source, syncState }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="flex-end">
      {(source === 'kiosk' || source === 'portal') && <Chip label={t('history.fromClient')} />}
      <SyncStateChip syncState={syncState} />
    </Column>
  );
}
