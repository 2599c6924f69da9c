import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type DimensionValue } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { FindingChip } from '../../../components/Record/FindingChip';
import { RecordStatus } from '../../../components/Record/RecordStatus';
import { useFormatter } from '../../../contexts/RegionalContext';
import { assessPrenatalVisit } from '../../../domain/alerts/maternal';
import { findField } from '../../../domain/collections/registry';
import { flattenDocument } from '../../../domain/paths';
import type { Episode } from '../../../domain/records';
import type { DatedVisit } from '../../../domain/visits';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { NOT_RECORDED, joinParts, type Formatter } from '../../../services/formatting/formatter';
import { useLayoutClass } from '../../../styles/useLayoutClass';

/** Aligns the cards' columns, whose first two vary in width from visit to visit. */
const CARD_COLUMN_MIN_WIDTHS: readonly DimensionValue[] = ['30%', '19%'];

const READINGS = [
  { key: 'bloodPressure', path: 'vitals.bpSys', flex: 1.5 },
  { key: 'weight', path: 'vitals.weightKg', flex: 1.1 },
  { key: 'fundalHeight', path: 'fields.fundalHeightCm', flex: 1.35 },
  { key: 'heartRate', path: 'fields.fhr', flex: 1 },
  { key: 'presentation', path: 'fields.presentation', flex: 1.25 },
] as const;
const COLUMNS = [{ key: 'date', flex: 1 }, { key: 'gestation', flex: 1 }, ...READINGS];

function formatReading(formatter: Formatter, visit: DatedVisit, path: string): string {
  const value = flattenDocument(visit)[path];
  const field = findField('visits', path);
  if (value == null || !field) {
    return NOT_RECORDED;
  }
  if (path === 'vitals.bpSys') {
    return formatter.formatBloodPressure(Number(value), visit.vitals?.bpDia);
  }
  return path === 'fields.fhr' ? String(value) : formatter.formatFieldValue(field, value);
}

export function VisitFlowsheet({
  episode,
  visits,
}: {
  episode: Episode;
  visits: DatedVisit[];
}): ReactElement {
  const { t } = useTranslation();
  const isTable = useLayoutClass() !== 'compact';
  return (
    <Card title={t('flowsheet.title')} gap="xs">
      {visits.length === 0 && <Text color="textSecondary">{t('flowsheet.empty')}</Text>}
      <DividedList>
        {isTable && visits.length > 0 && (
          <Row gap="xs" paddingY="xs">
            {COLUMNS.map(({ key, flex }) => (
              <Row key={key} style={{ flex }}>
                <Text variant="caption" color="textSecondary">
                  {t(`flowsheet.${key}`)}
                </Text>
              </Row>
            ))}
            <Row style={styles.status} />
          </Row>
        )}
        {[...visits].reverse().map(visit => (
          <VisitRow key={visit.id} episode={episode} visit={visit} isTable={isTable} />
        ))}
      </DividedList>
    </Card>
  );
}

function VisitRow({
  episode,
  visit,
  isTable,
}: {
  episode: Episode;
  visit: DatedVisit;
  isTable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { gestationDays, isEnteredInError } = visit;
  const findings = isEnteredInError
    ? []
    : assessPrenatalVisit(flattenDocument(visit), { ...episode, gestationDays });
  const otherFindings = findings.filter(
    finding => !READINGS.some(({ path }) => path === finding.path),
  );
  const date = formatter.formatShortDay(visit.date);
  const gestation = gestationDays === null ? null : formatter.formatGestation(gestationDays);

  function renderReading(path: string): ReactElement {
    const finding = findings.find(candidate => candidate.path === path);
    const text = formatReading(formatter, visit, path);
    return finding ? (
      <FindingChip finding={finding} label={text} />
    ) : (
      <Text variant="label" isStruckThrough={isEnteredInError}>
        {text}
      </Text>
    );
  }

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ROUTES.visit, { clientId: visit.clientId, visitId: visit.id })
      }
    >
      <Column paddingY="sm" gap="xs">
        {isTable ? (
          <Row gap="xs">
            <Row grow>
              <Text variant="labelStrong" isStruckThrough={isEnteredInError}>
                {date}
              </Text>
            </Row>
            <Row grow>
              <Text variant="label">{gestation ?? NOT_RECORDED}</Text>
            </Row>
            {READINGS.map(({ path, flex }) => (
              <Row key={path} style={{ flex }}>
                {renderReading(path)}
              </Row>
            ))}
            <Row style={styles.status}>
              <RecordStatus record={visit} />
            </Row>
          </Row>
        ) : (
          <>
            <Row gap="sm" justify="space-between">
              <Text variant="bodyStrong" isStruckThrough={isEnteredInError}>
                {joinParts(date, gestation)}
              </Text>
              <RecordStatus record={visit} />
            </Row>
            <Row gap="sm" wrap justify="space-between" align="flex-start">
              {READINGS.slice(0, 4).map(({ key, path }, index) => (
                <Column
                  key={path}
                  align="flex-start"
                  style={{ minWidth: CARD_COLUMN_MIN_WIDTHS[index] }}
                >
                  <Text variant="caption" color="textSecondary">
                    {t(`flowsheet.${key}`)}
                  </Text>
                  {renderReading(path)}
                </Column>
              ))}
            </Row>
          </>
        )}
        {otherFindings.length > 0 && (
          <Row gap="xs" wrap>
            {otherFindings.map(finding => (
              <FindingChip key={finding.path} finding={finding} />
            ))}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ status: { width: 100 } });
