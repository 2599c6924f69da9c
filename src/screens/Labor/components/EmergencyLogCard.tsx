import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../contexts/RegionalContext';
import { EMERGENCY_STEPS } from '../../../domain/collections/labor/laborEntries';
import { formatInstant } from '../../../domain/dates';
import type { EmergencyLog } from '../../../domain/labor/timeline';
import type { AmendedEntry, EntryDetails } from '../../../domain/labor/types';
import { joinParts } from '../../../services/formatting/formatter';
import {
  formatElapsed,
  formatEmergencyTitle,
  formatRecordValue,
} from '../../../services/formatting/labor';
import { ButtonGrid } from './ButtonGrid';
import { ElapsedClock } from './ElapsedClock';

interface Props {
  log: EmergencyLog;
  onStep(step: EntryDetails['step']): void;
  onOpenEntry(entry: AmendedEntry): void;
}

/** The steps are things to record, in no prescribed order. Each can be repeated. */
export function EmergencyLogCard({ log, onStep, onOpenEntry }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const recordedSteps = new Set(log.entries.map(entry => entry.details?.step));
  return (
    <Card
      title={formatEmergencyTitle(formatter, log)}
      action={
        !log.isEnded && <ElapsedClock since={log.startedAt} variant="display" color="danger" />
      }
    >
      {!log.isEnded && (
        <>
          <ButtonGrid>
            {EMERGENCY_STEPS[log.type].map(step => (
              <Button
                key={step}
                label={t(`laborEntry.fields.stepOptions.${step}`)}
                icon={recordedSteps.has(step) ? Check : undefined}
                variant={recordedSteps.has(step) ? 'primary' : 'secondary'}
                isLarge
                grow
                onPress={() => onStep(step)}
              />
            ))}
          </ButtonGrid>
          <Button label={t('emergency.end')} variant="danger" onPress={() => onStep('ended')} />
        </>
      )}
      <DividedList>
        {[...log.entries].reverse().map(entry => (
          <Touchable key={entry.id} onPress={() => onOpenEntry(entry)}>
            <Row gap="md">
              <Text variant="label" color="textSecondary">
                {formatInstant(entry.at, formatter.settings.timezone, 'HH:mm:ss')}
              </Text>
              <Text grow>
                {joinParts(
                  formatRecordValue(formatter, 'laborEntries', entry, 'details.step'),
                  entry.notes,
                )}
              </Text>
              <Text variant="labelStrong">+{formatElapsed(log.startedAt, entry.at)}</Text>
            </Row>
          </Touchable>
        ))}
      </DividedList>
    </Card>
  );
}
