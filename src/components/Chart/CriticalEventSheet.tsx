import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CRITICAL_EVENT_FIELDS,
  READING_FIELDS,
} from '../../domain/collections/history/criticalEvents';
import type { RecordRule } from '../../domain/fields/definition';
import { checkFieldValue } from '../../domain/fields/validation';
import type { RecordOf } from '../../domain/records';
import { RecordFormSheet } from '../Record/RecordFormSheet';

export interface CriticalEventSubject {
  clientId: string;
  episodeId?: string | null;
  /** Set for a baby who is charted in the mother's episode. */
  birthOrder?: number | null;
}

interface Props {
  eventId?: string;
  defaults?: CriticalEventSubject & Pick<RecordOf<'criticalEvents'>, 'at' | 'readings'>;
  onSaved?(eventId: string): void;
  onClose(): void;
}

/** A form checks the limits of changed values only, and these arrive prefilled. */
const checkPrefilledReadings: RecordRule = (values, context) =>
  Object.fromEntries(
    READING_FIELDS.flatMap(field => {
      const problem = checkFieldValue(field, values[field.path], context);
      return problem ? [[field.path, problem]] : [];
    }),
  );

export function CriticalEventSheet({ eventId, defaults, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormSheet
      {...props}
      collection="criticalEvents"
      recordId={eventId}
      defaults={defaults}
      draftScope={defaults && JSON.stringify([defaults.birthOrder, defaults.readings])}
      title={t('criticalEvent.name')}
      subtitle={t('criticalEvent.explanation')}
      sections={[{ fields: CRITICAL_EVENT_FIELDS }]}
      getRules={() => [checkPrefilledReadings]}
      saveLabel={t('criticalEvent.save')}
      deleteLabel={t('common.delete')}
    />
  );
}
