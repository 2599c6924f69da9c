import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionalSettings } from '../../contexts/RegionalContext';
import { useBaseServices } from '../../contexts/ServicesContext';
import {
  findInstants,
  formatCalendarDate,
  formatInstant,
  parseTypedDate,
  parseTypedTime,
  toCalendarDate,
  toInstant,
} from '../../domain/dates';
import { TYPED_DATE_PATTERN, formatDateTimeInput } from '../../domain/fields/input';
import { Button, IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { OptionGroup } from '../common/OptionGroup';
import { TextBox, type TextBoxProps } from '../common/TextBox';

/** A date that can be typed or picked. */
export function DateBox(
  props: TextBoxProps & { value: string; onChangeText(text: string): void },
): ReactElement {
  const { t } = useTranslation();
  const { DatePicker, clock } = useBaseServices();
  const { timezone } = useRegionalSettings();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <TextBox
        {...props}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        placeholder={props.isDisabled ? undefined : t('form.datePlaceholder')}
        trailing={
          !props.isDisabled && (
            <IconButton
              icon={Calendar}
              label={t('form.pickDate')}
              onPress={() => setIsPicking(true)}
            />
          )
        }
      />
      {isPicking && (
        <DatePicker
          title={props.label}
          date={parseTypedDate(props.value) ?? toCalendarDate(toInstant(clock.now()), timezone)}
          onDismiss={() => setIsPicking(false)}
          onPick={date => {
            setIsPicking(false);
            props.onChangeText(formatCalendarDate(date, TYPED_DATE_PATTERN));
          }}
        />
      )}
    </>
  );
}

interface DateTimeProps {
  boxProps: TextBoxProps;
  parts: string[];
  onChange(parts: string[]): void;
}

export function DateTimeBoxes({
  boxProps,
  parts: [dateText, timeText, zone],
  onChange,
}: DateTimeProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useBaseServices();
  const { timezone } = useRegionalSettings();
  const { label, isDisabled, hasError } = boxProps;
  const date = parseTypedDate(dateText);
  const time = parseTypedTime(timeText);
  const zones = (date && time ? findInstants(date, time, timezone) : []).map(instant =>
    formatInstant(instant, timezone, 'z'),
  );
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <Column basis={160}>
          <DateBox
            {...boxProps}
            value={dateText}
            onChangeText={text => onChange([text, timeText, zone])}
          />
        </Column>
        <Column basis={130}>
          <TextBox
            label={t('form.timeOf', { label })}
            value={timeText}
            onChangeText={text => onChange([dateText, text, zone])}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            placeholder={isDisabled ? undefined : t('form.timePlaceholder')}
            trailing={
              !isDisabled && (
                <Button
                  label={t('form.now')}
                  variant="text"
                  onPress={() => onChange(formatDateTimeInput(toInstant(clock.now()), timezone))}
                />
              )
            }
            isDisabled={isDisabled}
            hasError={hasError}
          />
        </Column>
      </Row>
      {zones.length > 1 && (
        <OptionGroup
          label={t('validation.repeatedTime')}
          options={zones.map((value, index) => ({
            value,
            label: t(index === 0 ? 'form.beforeClockChange' : 'form.afterClockChange'),
          }))}
          selectedValues={[zone]}
          onToggle={value => onChange([dateText, timeText, value])}
          isDisabled={isDisabled}
        />
      )}
    </Column>
  );
}
