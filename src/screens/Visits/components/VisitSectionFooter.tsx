import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CriticalEventFooter } from '../../../components/Chart/CriticalEventFooter';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import type { FieldForm } from '../../../components/Form/useFieldForm';
import { FindingChip } from '../../../components/Record/FindingChip';
import { useFormatter } from '../../../contexts/RegionalContext';
import { assessEpds, calculateEpdsTotal, type VisitContext } from '../../../domain/alerts/visits';
import { EXAM_SYSTEM_FIELDS, isExamShown } from '../../../domain/collections/visitSections';
import type { FormSection } from '../../../domain/fields/definition';
import type { PathValues } from '../../../domain/paths';
import { useCanWrite } from '../../../queries/practice';
import { joinParts } from '../../../services/formatting/formatter';
import { describeInfantWeight } from '../visitHints';

/** These need the client's separate consent, so "Mark all normal" leaves them alone. */
const INTIMATE_EXAM_PATHS = ['exam.breasts', 'exam.pelvic'];

interface Props {
  section: FormSection;
  values: PathValues;
  form: FieldForm;
  context: VisitContext;
}

export function VisitSectionFooter(props: Props): ReactElement | null {
  const { section, values, form } = props;
  const hasPath = (path: string): boolean => section.fields.some(field => field.path === path);
  if (hasPath('vitals.pulse')) {
    const episodeId = typeof values.episodeId === 'string' ? values.episodeId : null;
    return (
      <CriticalEventFooter
        form={form}
        values={values}
        clientId={String(values.clientId)}
        episodeId={episodeId}
        at={values.date}
      />
    );
  }
  if (hasPath('exam.general')) {
    return <MarkAllNormalButton {...props} />;
  }
  if (hasPath('fields.weightG')) {
    return <InfantWeightSummary {...props} />;
  }
  return hasPath('epds.item1') ? <EpdsTotal values={values} /> : null;
}

function MarkAllNormalButton({ section, values, form }: Props): ReactElement | null {
  const { t } = useTranslation();
  const paths = section.fields
    .filter(field => EXAM_SYSTEM_FIELDS.includes(field))
    .map(({ path }) => path);
  const blankPaths = paths.filter(
    path => values[path] == null && !INTIMATE_EXAM_PATHS.includes(path),
  );
  if (
    !useCanWrite('visits') ||
    values.signedOff ||
    !isExamShown(values) ||
    blankPaths.length === 0
  ) {
    return null;
  }
  return (
    <Row gap="sm" wrap>
      <Button
        label={t('visit.markAllNormal')}
        icon={CheckCheck}
        variant="secondary"
        onPress={() => form.setValues(Object.fromEntries(blankPaths.map(path => [path, 'normal'])))}
      />
      {paths.includes('exam.pelvic') && (
        <Text variant="label" color="textSecondary">
          {t('visit.markAllNormalLimit')}
        </Text>
      )}
    </Row>
  );
}

function InfantWeightSummary({ values, context }: Props): ReactElement | null {
  const formatter = useFormatter();
  const weightG = values['fields.weightG'];
  const message =
    typeof weightG === 'number'
      ? joinParts(
          formatter.formatBabyWeight(weightG),
          describeInfantWeight(formatter, values, context),
        )
      : context.birthWeightG &&
        formatter.t('growth.birthWeight', {
          weight: formatter.formatBabyWeight(context.birthWeightG),
        });
  return message ? <Notice message={message} /> : null;
}

function EpdsTotal({ values }: { values: PathValues }): ReactElement {
  const { t } = useTranslation();
  const total = calculateEpdsTotal(values);
  const finding = assessEpds(values).find(({ path }) => path === 'epds');
  return (
    <Row gap="sm" wrap justify="space-between" aria-live="polite">
      {total === null ? (
        <Text variant="label" color="textSecondary">
          {t('visit.epds.instructions')}
        </Text>
      ) : (
        <Text variant="heading">{t('visit.epds.total', { total })}</Text>
      )}
      {finding && <FindingChip finding={finding} />}
    </Row>
  );
}
