import Ambulance from 'lucide-react-native/icons/ambulance';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Notice } from '../../../components/common/Notice';
import { FindingChip } from '../../../components/Record/FindingChip';
import { useFormatter } from '../../../contexts/RegionalContext';
import { assessLabor } from '../../../domain/alerts/labor';
import type { LaborChart } from '../../../domain/labor/birthChart';
import {
  findDuplicateIds,
  listEmergencyLogs,
  listLaborCriticalEvents,
} from '../../../domain/labor/timeline';
import { useNow } from '../../../hooks/useNow';
import { useCanWrite, useUserName } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { describeCriticalEvent } from '../../../services/formatting/criticalEvents';
import { joinParts } from '../../../services/formatting/formatter';
import {
  formatBabyLabel,
  formatEmergencyTitle,
  formatTransferTitle,
} from '../../../services/formatting/labor';
import { BABY_LETTERS } from '../../../domain/labor/types';
import { ENTRY_ICONS } from './entryIcons';

const FINDINGS_TICK_MS = 15_000;

/** The state of the record, and what needs attention while care is ongoing. */
export function LaborAlerts({
  birth,
  isOngoing,
}: {
  birth: LaborChart;
  isOngoing: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { labor } = birth;
  const { clientId } = labor;
  const signerName = useUserName(labor.signedBy);
  const canWrite = useCanWrite('labors');
  const openTransfers = birth.transfers.filter(transfer => !transfer.cancelledAt);
  return (
    <>
      {labor.isEnteredInError && <Notice tone="danger" message={t('labor.enteredInError')} />}
      {labor.signedAt ? (
        <Notice
          icon={Lock}
          tone="success"
          message={t('signOff.signedBy', {
            name: signerName,
            time: formatter.formatDateTime(labor.signedAt),
          })}
        />
      ) : null}
      {!canWrite && <Notice icon={Lock} message={t('form.readOnlyRole')} />}
      {labor.status === 'stopped' ? (
        <Notice message={t('labor.stoppedNotice')} />
      ) : (
        openTransfers.map(transfer => (
          <Notice
            key={transfer.id}
            tone="warning"
            icon={Ambulance}
            message={joinParts(
              formatTransferTitle(formatter, birth, transfer),
              formatter.formatTime(transfer.decidedAt),
            )}
            action={
              <Button
                label={t('transfer.summary.open')}
                variant="text"
                onPress={() =>
                  navigation.navigate(ROUTES.transfer, { clientId, transferId: transfer.id })
                }
              />
            }
          />
        ))
      )}
      {!labor.signedOff && findDuplicateIds(birth.entries).size > 0 && (
        <Notice tone="warning" message={t('labor.duplicatesNotice')} />
      )}
      {isOngoing && <CurrentFindings birth={birth} />}
    </>
  );
}

function CurrentFindings({ birth }: { birth: LaborChart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { clientId, id: laborId } = birth.labor;
  const findings = assessLabor(birth, useNow(FINDINGS_TICK_MS), formatter.settings.timezone);
  const runningLogs = listEmergencyLogs(birth.entries).filter(log => !log.isEnded);
  return (
    <>
      {runningLogs.map(log => (
        <Notice
          key={log.entries[0].id}
          tone="danger"
          icon={ENTRY_ICONS.emergency}
          message={joinParts(
            formatEmergencyTitle(formatter, log),
            t('labor.since', { time: formatter.formatTime(log.startedAt) }),
          )}
          action={
            <Button
              label={t('emergency.openLog')}
              variant="dangerText"
              onPress={() => navigation.navigate(ROUTES.emergency, { clientId, laborId })}
            />
          }
        />
      ))}
      {listLaborCriticalEvents(birth).map(event => (
        <Notice
          key={event.id}
          tone="danger"
          icon={ENTRY_ICONS.emergency}
          message={joinParts(
            t('criticalEvent.name'),
            formatter.formatTime(event.at),
            event.birthOrder != null &&
              formatBabyLabel(formatter, birth, BABY_LETTERS[event.birthOrder - 1]),
            describeCriticalEvent(formatter, event),
          )}
        />
      ))}
      {findings.length > 0 && (
        <Row role="alert" gap="xs" wrap>
          {findings.map((finding, index) => (
            <FindingChip
              key={index}
              finding={finding}
              label={joinParts(
                finding.baby && formatBabyLabel(formatter, birth, finding.baby),
                t(`findings.${finding.name}`),
              )}
            />
          ))}
        </Row>
      )}
    </>
  );
}
