import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { formatResultValue, getResultSeverity, isWithdrawn } from '../../../domain/labs/results';
import type { LabResult } from '../../../domain/labs/types';
import { NOT_RECORDED, joinParts } from '../../../services/formatting/formatter';

const FLAG_ICONS = { H: ArrowUp, L: ArrowDown, A: TriangleAlert, N: undefined };
const SEVERITY_TONES = { critical: 'danger', abnormal: 'warning' } as const;
const SUMMARY_LINE_COUNT = 2;

interface Props {
  result: LabResult;
  /** Replaces the test's name, in a list of one test's results. */
  title?: string;
  /** With them the row is detailed: it also shows the notes and the whole value. */
  earlierVersions?: readonly LabResult[];
}

export function ResultRow({ result, title, earlierVersions }: Props): ReactElement {
  const { t } = useTranslation();
  const severity = getResultSeverity(result);
  const { status, referenceRange } = result;
  return (
    <Column paddingY="sm" gap="xs">
      <Row gap="sm" wrap>
        <Column basis={title ? 150 : 110}>
          <Text variant="button">{title ?? result.test}</Text>
          {referenceRange ? (
            <Text variant="caption" color="textSecondary">
              {t('labResult.range', { range: referenceRange })}
            </Text>
          ) : null}
        </Column>
        <Row gap="sm" basis={title ? 120 : 140} wrap>
          <Text
            variant="bodyStrong"
            color={severity ? SEVERITY_TONES[severity] : 'text'}
            isStruckThrough={isWithdrawn(result)}
            numberOfLines={earlierVersions ? undefined : SUMMARY_LINE_COUNT}
          >
            {result.value || NOT_RECORDED}
            {result.unit ? (
              <Text variant="label" color="textSecondary">
                {` ${result.unit}`}
              </Text>
            ) : null}
          </Text>
          <FlagChip result={result} />
          {status && status !== 'final' ? (
            <Chip label={t(`labResult.fields.statusOptions.${status}`)} />
          ) : null}
        </Row>
      </Row>
      {earlierVersions?.map(version => (
        <Text key={version.id} variant="label" color="textSecondary">
          {t('labResult.earlierVersion', {
            value: joinParts(
              formatResultValue(version),
              version.flag && t(`labResult.fields.flagOptions.${version.flag}`),
              version.status && t(`labResult.fields.statusOptions.${version.status}`),
            ),
          })}
        </Text>
      ))}
      {earlierVersions && result.notes ? (
        <Text variant="label" color="textSecondary">
          {result.notes}
        </Text>
      ) : null}
    </Column>
  );
}

/** An unflagged result has no chip: the lab did not call it normal. */
function FlagChip({ result }: { result: LabResult }): ReactElement | null {
  const { t } = useTranslation();
  const { flag, rawFlag } = result;
  const severity = getResultSeverity(result);
  if (!severity) {
    if (flag === 'N' && !isWithdrawn(result)) {
      return <Chip label={t('labResult.fields.flagOptions.N')} tone="success" />;
    }
    return rawFlag && !flag ? <Chip label={t('labResult.rawFlag', { rawFlag })} /> : null;
  }
  const label =
    severity === 'critical'
      ? t(`labResult.critical.${flag === 'H' || flag === 'L' ? flag : 'A'}`)
      : joinParts(t(`labResult.fields.flagOptions.${flag}`), flag === 'A' && rawFlag);
  return <Chip label={label} tone={SEVERITY_TONES[severity]} icon={FLAG_ICONS[flag ?? 'A']} />;
}
