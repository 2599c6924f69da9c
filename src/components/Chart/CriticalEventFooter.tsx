import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { useBaseServices } from '../../contexts/ServicesContext';
import { pickRefusedVitals, toReadingPath } from '../../domain/collections/history/criticalEvents';
import { toInstant } from '../../domain/dates';
import { buildDocument, type PathValues } from '../../domain/paths';
import { useCanWrite } from '../../queries/practice';
import { useRecord } from '../../queries/records';
import { describeCriticalEvent } from '../../services/formatting/criticalEvents';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import type { FieldForm } from '../Form/useFieldForm';
import { CriticalEventSheet, type CriticalEventSubject } from './CriticalEventSheet';

interface Props extends CriticalEventSubject {
  form: FieldForm;
  values: PathValues;
  /** When the readings were taken. Default: now. */
  at?: unknown;
}

/**
 * The footer of any section of `VITALS_FIELDS`. It moves readings that the limits refuse into a
 * critical event and clears them, so that the rest of the form can be saved.
 */
export function CriticalEventFooter({ form, values, at, ...subject }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useBaseServices();
  const [opened, setOpened] = useState<{ at: string; vitals: PathValues } | null>(null);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const refusedVitals = pickRefusedVitals(values);
  const hasRefusedVitals = Object.keys(refusedVitals).length > 0;
  if (!useCanWrite('criticalEvents') || values.signedOff === true) {
    return null;
  }

  function finishRecording(eventId: string, vitals: PathValues): void {
    form.setValues(Object.fromEntries(Object.keys(vitals).map(path => [path, null])));
    form.hookForm.clearErrors();
    setSavedIds([...savedIds, eventId]);
  }

  return (
    <>
      {savedIds.map(eventId => (
        <SavedEventNotice key={eventId} eventId={eventId} />
      ))}
      <Row>
        <Button
          label={t(hasRefusedVitals ? 'criticalEvent.record' : 'criticalEvent.notObtainable')}
          icon={Siren}
          variant={hasRefusedVitals ? 'danger' : 'text'}
          onPress={() =>
            setOpened({
              at: typeof at === 'string' ? at : toInstant(clock.now()),
              vitals: refusedVitals,
            })
          }
        />
      </Row>
      {opened && (
        <CriticalEventSheet
          defaults={{
            ...subject,
            at: opened.at,
            ...buildDocument(
              Object.fromEntries(
                Object.entries(opened.vitals).map(([path, value]) => [toReadingPath(path), value]),
              ),
            ),
          }}
          onSaved={eventId => finishRecording(eventId, opened.vitals)}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

function SavedEventNotice({ eventId }: { eventId: string }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const event = useRecord('criticalEvents', eventId).data;
  return event ? (
    <Notice
      tone="danger"
      icon={Siren}
      message={t('criticalEvent.recorded', { readings: describeCriticalEvent(formatter, event) })}
    />
  ) : null;
}
