import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { PlannedRow } from '../../../domain/clientImport/plan';
import { getFullName } from '../../../domain/names';
import { joinParts, type Formatter } from '../../../services/formatting/formatter';

const MAX_QUOTED_LENGTH = 40;

function describeRow(formatter: Formatter, { client, episodes, allergies }: PlannedRow): string[] {
  const { t } = formatter;
  const substances = allergies.map(allergy => allergy.substance).join(', ');
  return [
    joinParts(
      client.type && t(`client.fields.typeOptions.${client.type}`),
      client.dob && t('client.born', { date: formatter.formatDate(client.dob) }),
      ...episodes.map(episode =>
        t(`clientImport.episodes.${episode.status}`, { date: formatter.formatDate(episode.edd) }),
      ),
    ),
    joinParts(
      substances && t('clientImport.allergicTo', { substances }),
      client.hasNoKnownAllergies && t('clientImport.noKnownAllergies'),
      client.bloodType,
    ),
    joinParts(client.phone, client.email, client.insurerName, client.memberId),
  ].filter(Boolean);
}

interface Props {
  row: PlannedRow;
  isKept: boolean;
  onKeptChange(isKept: boolean): void;
}

export function ImportRowCard({ row, isKept, onKeptChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { duplicateOf, problems } = row;
  return (
    <Card gap="xs" paddingY="md">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="bodyStrong">{getFullName(row.client) || t('clientImport.noName')}</Text>
        <Text variant="label" color="textSecondary">
          {t('clientImport.row', { row: row.rowNumber })}
        </Text>
      </Row>
      {problems.length === 0 &&
        describeRow(formatter, row).map((line, index) => (
          <Text key={index} variant="label" color="textSecondary">
            {line}
          </Text>
        ))}
      {problems.map(({ cause, column, value }, index) => (
        <Text key={index} variant="labelMedium" color="danger">
          {t(`clientImport.problems.${cause}`, {
            column: column && t(`clientImport.columns.${column}`),
            value: value?.slice(0, MAX_QUOTED_LENGTH),
          })}
        </Text>
      ))}
      {duplicateOf && (
        <>
          <Text variant="labelMedium" color="warning">
            {t(duplicateOf.rowNumber ? 'clientImport.sameAsRow' : 'clientImport.sameAsClient', {
              name: duplicateOf.name,
              row: duplicateOf.rowNumber,
            })}
          </Text>
          {duplicateOf.isMerged ? (
            <Text variant="label">{t('clientImport.merged')}</Text>
          ) : (
            <Checkbox label={t('clientImport.keep')} isChecked={isKept} onChange={onKeptChange} />
          )}
        </>
      )}
    </Card>
  );
}
