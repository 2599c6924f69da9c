import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Icon, type IconComponent } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { FindingChip } from '../../../components/Record/FindingChip';
import { RecordStatus } from '../../../components/Record/RecordStatus';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { Finding } from '../../../domain/alerts/finding';
import { assessVisit, calculateEpdsTotal, type BirthFacts } from '../../../domain/alerts/visits';
import { findRecord, listAmendedRecords, type Amended, type Chart } from '../../../domain/chart';
import { flattenDocument } from '../../../domain/paths';
import type { RecordOf, Visit } from '../../../domain/records';
import { BODY_WEIGHT, TEMPERATURE } from '../../../domain/units';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import { formatDrugName } from '../../../services/formatting/visitDoses';
import { describeInfantWeight, describeVisitTiming } from '../visitHints';

const PAGE_SIZE = 20;

type Note = Amended<RecordOf<'careNotes'>>;

interface Props {
  chart: Chart;
  visits: Amended<Visit>[];
  notes: Note[];
  birth?: BirthFacts;
}

/** Visits and notes, latest first. */
export function CareList({ chart, visits, notes, birth }: Props): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const rows = [
    ...visits.map(visit => ({
      at: visit.date,
      row: <VisitRow key={visit.id} chart={chart} visit={visit} birth={birth} />,
    })),
    ...notes.map(note => ({ at: note.at, row: <NoteRow key={note.id} note={note} /> })),
  ].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  return (
    <DividedList>
      {rows.slice(0, limit).map(({ row }) => row)}
      {rows.length > limit && (
        <Button label={t('visit.showEarlier')} variant="text" onPress={() => setLimit(limit * 2)} />
      )}
    </DividedList>
  );
}

function VisitRow({
  chart,
  visit,
  birth,
}: Pick<Props, 'chart' | 'birth'> & { visit: Amended<Visit> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const values = flattenDocument(visit);
  const episode = findRecord(chart, 'episodes', visit.episodeId);
  const context = {
    ...birth,
    client: chart.client,
    episode,
    timezone: formatter.settings.timezone,
  };
  const { bpSys, bpDia, tempC, weightKg } = visit.vitals ?? {};
  const weightG = visit.fields?.weightG;
  const epdsTotal = calculateEpdsTotal(values);
  const doses = listAmendedRecords(chart, 'visitDoses').filter(
    dose => dose.visitId === visit.id && !dose.isEnteredInError,
  );
  return (
    <CareRow
      icon={Stethoscope}
      title={t(`visit.fields.kindOptions.${visit.kind}`)}
      time={joinParts(
        formatter.formatDay(visit.date),
        describeVisitTiming(formatter, chart, values, context),
      )}
      summary={joinParts(
        visit.fields?.complaint,
        bpSys != null && formatter.formatBloodPressure(bpSys, bpDia),
        weightKg != null && formatter.formatMeasure(weightKg, BODY_WEIGHT),
        weightG != null && formatter.formatBabyWeight(weightG),
        describeInfantWeight(formatter, values, context),
        tempC != null && formatter.formatMeasure(tempC, TEMPERATURE),
        epdsTotal !== null && t('visit.epds.total', { total: epdsTotal }),
        ...doses.map(dose => formatDrugName(formatter, dose)),
      )}
      findings={visit.isEnteredInError ? [] : assessVisit(values, context)}
      record={visit}
      onPress={() =>
        navigation.navigate(ROUTES.visit, { clientId: visit.clientId, visitId: visit.id })
      }
    />
  );
}

function NoteRow({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  return (
    <CareRow
      icon={note.kind === 'phoneCall' ? Phone : MessageSquareText}
      title={t(`careNote.fields.kindOptions.${note.kind}`)}
      time={joinParts(formatter.formatDateTime(note.at), note.contactName)}
      summary={note.text}
      findings={[]}
      record={note}
      onPress={() =>
        navigation.navigate(ROUTES.careNote, { clientId: note.clientId, noteId: note.id })
      }
    />
  );
}

interface RowProps extends ComponentProps<typeof RecordStatus> {
  icon: IconComponent;
  title: string;
  time: string;
  summary: string;
  findings: Finding[];
  onPress(): void;
}

function CareRow({
  icon,
  title,
  time,
  summary,
  findings,
  record,
  onPress,
}: RowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" paddingY="md" align="flex-start">
        <Icon icon={icon} />
        <Column grow gap="xs">
          <Column>
            <Row gap="sm" justify="space-between" wrap>
              <Text variant="button" isStruckThrough={record.isEnteredInError}>
                {title}
              </Text>
              <RecordStatus record={record} />
            </Row>
            <Text variant="label" color="textSecondary">
              {time}
            </Text>
          </Column>
          {summary !== '' && (
            <Text variant="label" numberOfLines={3} isStruckThrough={record.isEnteredInError}>
              {summary}
            </Text>
          )}
          {findings.length > 0 && (
            <Row gap="xs" wrap>
              {findings.map(finding => (
                <FindingChip key={finding.path} finding={finding} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
