import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { hasUnbornBaby, type LaborChart } from '../../domain/labor/birthChart';
import { buildEntryValues } from '../../domain/labor/mutations';
import { sumBloodLoss } from '../../domain/labor/summary';
import {
  listEmergencyLogs,
  listEmergencySubjects,
  type EmergencySubject,
} from '../../domain/labor/timeline';
import { getBabyLetter, type EntryDetails } from '../../domain/labor/types';
import { buildCreate } from '../../domain/mutations';
import { getFullName } from '../../domain/names';
import { usePractice } from '../../queries/practice';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import {
  describeBirthAddress,
  formatBabyLabel,
  formatBloodLoss,
  formatEmergencyTitle,
} from '../../services/formatting/labor';
import { MAX_BAR_FONT_SCALE } from '../../styles/fontScale';
import { SIZE } from '../../styles/theme';
import { useTransferSheet } from '../Transfers/useTransferSheet';
import { LaborLoader } from './components/BirthLoader';
import { EmergencyLogCard } from './components/EmergencyLogCard';
import { ENTRY_ICONS } from './components/entryIcons';
import { OfflineCaveat } from './components/OfflineCaveat';
import { useEntrySheets } from './useEntrySheets';
import { useStageActions } from './useStageActions';
import { useTimedAction } from './useTimedAction';

const LOG_BUTTON_WIDTH = 200;

export function EmergencyScreen({ route }: ScreenProps<'Emergency'>): ReactElement {
  return <LaborLoader {...route.params}>{birth => <EmergencyLogs birth={birth} />}</LaborLoader>;
}

function EmergencyLogs({ birth }: { birth: LaborChart }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const sheets = useEntrySheets(birth);
  const { recordBirth } = useStageActions(birth);
  const { chart, episode } = birth;
  const logs = listEmergencyLogs(birth.entries).reverse();
  const runningLogs = logs.filter(log => !log.isEnded);
  const idleSubjects = listEmergencySubjects(birth).filter(
    ({ type, baby }) => !runningLogs.some(log => log.type === type && log.baby === baby),
  );
  const transferSheet = useTransferSheet(birth);
  const bloodLossMl = sumBloodLoss(birth.entries);
  const recording = useTimedAction(
    (at, { type, baby }: EmergencySubject, step: EntryDetails['step']) =>
      workspace.write([
        buildCreate(
          'laborEntries',
          buildEntryValues(birth, {
            kind: 'emergency',
            at,
            baby,
            details: { emergency: type, step },
          }),
        ),
      ]),
  );
  const renderLog = (log: (typeof logs)[number]): ReactElement => (
    <EmergencyLogCard
      key={log.entries[0].id}
      log={log}
      onStep={step => recording.run(log, step)}
      onOpenEntry={sheets.openEntry}
    />
  );

  const footer = (
    <>
      {hasUnbornBaby(birth) && birth.labor.status !== 'stopped' && (
        <Button label={t('labor.babyBorn')} isLarge grow onPress={recordBirth} />
      )}
      {(['bloodLoss', 'medication'] as const).map(kind => (
        <Button
          key={kind}
          label={t(`laborEntry.fields.kindOptions.${kind}`)}
          variant="secondary"
          isLarge
          grow
          onPress={() => sheets.openNew({ kind })}
        />
      ))}
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('laborEntry.fields.kindOptions.emergency')}
          subtitle={getFullName(chart.client)}
          actions={
            <Button label={t('transfer.action')} variant="danger" onPress={transferSheet.open} />
          }
        >
          <SafetyBanner chart={chart} episode={episode} />
        </StackHeader>
      }
      footer={footer}
    >
      <ScrollContent maxWidth={SIZE.formWidth}>
        <Card gap="xs" paddingY="md">
          <Row gap="md">
            <Icon icon={MapPin} color="danger" />
            <Column grow>
              <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} selectable>
                {describeBirthAddress(formatter, birth, usePractice())}
              </Text>
              <Text variant="label" color="textSecondary">
                {joinParts(
                  t('emergency.addressCaption'),
                  ...birth.attendedNewborns.map(newborn =>
                    t('emergency.bornAt', {
                      baby: formatBabyLabel(formatter, birth, getBabyLetter(newborn)),
                      time: formatter.formatTime(newborn.birthAt),
                    }),
                  ),
                  bloodLossMl !== null &&
                    t('emergency.bloodLoss', { amount: formatBloodLoss(formatter, bloodLossMl) }),
                )}
              </Text>
            </Column>
          </Row>
          {bloodLossMl !== null && <OfflineCaveat />}
        </Card>
        {runningLogs.map(renderLog)}
        <Card title={t(runningLogs.length > 0 ? 'emergency.startAnother' : 'emergency.start')}>
          <Row gap="md" wrap align="stretch">
            {idleSubjects.map(subject => (
              <Column key={`${subject.type}:${subject.baby}`} basis={LOG_BUTTON_WIDTH}>
                <Button
                  label={formatEmergencyTitle(formatter, subject)}
                  icon={ENTRY_ICONS.emergency}
                  variant={runningLogs.length > 0 ? 'danger' : 'dangerFilled'}
                  isLarge
                  onPress={() => recording.run(subject, 'started')}
                />
              </Column>
            ))}
          </Row>
        </Card>
        {logs.filter(log => log.isEnded).map(renderLog)}
      </ScrollContent>
      {sheets.element}
      {transferSheet.element}
    </Screen>
  );
}
