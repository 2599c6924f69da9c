import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Chip } from '../../../components/common/Chip';
import { Column, Row } from '../../../components/common/Layout';
import { OptionGroup } from '../../../components/common/OptionGroup';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Text } from '../../../components/common/Text';
import type { FieldForm } from '../../../components/Form/useFieldForm';
import { getSeverityTone } from '../../../domain/alerts/finding';
import { assessApgarTotal } from '../../../domain/alerts/newborn';
import {
  APGAR_SIGNS,
  calculateApgarTotal,
  listApgarMinutes,
  type ApgarMinute,
  type ApgarScores,
} from '../../../domain/labor/apgar';
import { NOT_RECORDED } from '../../../services/formatting/formatter';

const SUBSCORES = [0, 1, 2];

interface Props {
  form: FieldForm;
  scores: ApgarScores;
  isDisabled: boolean;
}

export function ApgarStep({ form, scores, isDisabled }: Props): ReactElement {
  const { t } = useTranslation();
  const minutes = listApgarMinutes(scores);
  const getTotal = (minute: ApgarMinute): number | null =>
    calculateApgarTotal(scores[`apgar${minute}`]);
  const [selectedMinute, setSelectedMinute] = useState<ApgarMinute>(() => {
    const isOpen = (minute: ApgarMinute): boolean =>
      getTotal(minute) === null && !scores[`apgar${minute}`]?.isNotObserved;
    return (isDisabled ? undefined : minutes.find(isOpen)) ?? 1;
  });
  const minute = minutes.includes(selectedMinute) ? selectedMinute : 1;
  const score = scores[`apgar${minute}`];
  const total = getTotal(minute);
  const [finding] = assessApgarTotal('apgar', total);

  function setNotObserved(isNotObserved: boolean): void {
    form.setValues({
      ...Object.fromEntries(APGAR_SIGNS.map(sign => [`apgar${minute}.${sign}`, null])),
      [`apgar${minute}.isNotObserved`]: isNotObserved,
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('apgar.name')}
        options={minutes.map(option => ({
          value: String(option),
          label: t(getTotal(option) === null ? 'apgar.minute' : 'apgar.result', {
            minute: option,
            result: getTotal(option),
          }),
        }))}
        value={String(minute)}
        onChange={value => setSelectedMinute(Number(value) as ApgarMinute)}
      />
      <Card gap="sm" padding="md">
        {APGAR_SIGNS.map(sign => (
          <Column key={sign}>
            <Text variant="label" color="textSecondary">
              {t(`apgar.signs.${sign}.label`)}
            </Text>
            <OptionGroup
              label={t(`apgar.signs.${sign}.label`)}
              options={SUBSCORES.map(subscore => ({
                value: String(subscore),
                label: `${subscore} ${t(`apgar.signs.${sign}.${subscore}`)}`,
              }))}
              selectedValues={[String(score?.[sign])]}
              onToggle={value =>
                form.setValues({
                  [`apgar${minute}.${sign}`]:
                    Number(value) === score?.[sign] ? null : Number(value),
                  [`apgar${minute}.isNotObserved`]: false,
                })
              }
              isDisabled={isDisabled}
              hasEqualWidths
            />
          </Column>
        ))}
      </Card>
      <Card paddingY="sm">
        <Row gap="md" wrap justify="space-between">
          <Row gap="sm" accessible aria-live="polite">
            <Text color="textSecondary">{t('apgar.total')}</Text>
            <Text variant="display">{total ?? NOT_RECORDED}</Text>
            {finding && (
              <Chip
                label={t(`apgar.flags.${finding.name}`)}
                icon={Flag}
                tone={getSeverityTone(finding.severity)}
              />
            )}
          </Row>
          {total === null && (
            <Checkbox
              label={t('apgar.notObserved')}
              isChecked={score?.isNotObserved === true}
              onChange={setNotObserved}
              isDisabled={isDisabled}
            />
          )}
        </Row>
      </Card>
    </>
  );
}
