import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import type { FieldForm } from '../../../components/Form/useFieldForm';
import { useBaseServices } from '../../../contexts/ServicesContext';
import { toInstant } from '../../../domain/dates';
import { averageContractions, type TimedContraction } from '../../../domain/labor/timers';
import { ElapsedClock } from './ElapsedClock';
import { ENTRY_ICONS } from './entryIcons';

/** Times contractions and writes their mean interval and duration into the form. */
export function ContractionTimer({ form }: { form: FieldForm }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useBaseServices();
  const [contractions, setContractions] = useState<TimedContraction[]>([]);
  const latest = contractions.at(-1);
  const isRunning = latest !== undefined && latest.endMs === undefined;

  function toggleTimer(): void {
    const timed = isRunning
      ? [...contractions.slice(0, -1), { ...latest, endMs: clock.now() }]
      : [...contractions, { startMs: clock.now() }];
    const { intervalMinutes, durationSeconds } = averageContractions(timed);
    setContractions(timed);
    form.setValues({
      ...(intervalMinutes !== null && { 'details.intervalMinutes': intervalMinutes }),
      ...(durationSeconds !== null && { 'details.durationSeconds': durationSeconds }),
    });
  }

  return (
    <Row gap="md" wrap>
      <Button
        label={t(isRunning ? 'labor.timer.stop' : 'labor.timer.start')}
        icon={ENTRY_ICONS.contractions}
        variant={isRunning ? 'primary' : 'secondary'}
        isLarge
        grow
        onPress={toggleTimer}
      />
      {latest && (
        <Column align="center" basis={110}>
          <ElapsedClock since={toInstant(latest.startMs)} variant="title" />
          <Text variant="caption" color="textSecondary">
            {t('labor.timer.sinceStart', { number: contractions.length })}
          </Text>
        </Column>
      )}
    </Row>
  );
}
