import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useFormatter } from '../../contexts/RegionalContext';
import type { Field } from '../../domain/fields/definition';
import type { FieldInput } from '../../domain/fields/input';
import { Checkbox } from '../common/Checkbox';
import { Column, Row } from '../common/Layout';
import { OptionGroup } from '../common/OptionGroup';
import { TextBox, type TextBoxProps } from '../common/TextBox';
import { DateBox, DateTimeBoxes } from './DateBoxes';

const POUNDS_BOX_WIDTH = 70;

const KEYBOARD_PROPS: Partial<Record<Field['type'], TextInputProps>> = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: {
    multiline: true,
    submitBehavior: 'newline',
    returnKeyType: 'default',
    onSubmitEditing: undefined,
  },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  money: { inputMode: 'decimal' },
  time: { keyboardType: 'numbers-and-punctuation' },
};

interface Props {
  field: Field;
  input: FieldInput;
  onChange(input: FieldInput): void;
  /** Passed to the field's first text box. */
  boxProps: TextBoxProps;
}

/** The control for a field's type, without its label and messages. */
export function FieldControl({ field, input, onChange, boxProps }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { label, isDisabled, hasError } = boxProps;
  const parts = [input].flat().map(String);
  const textProps = { ...boxProps, value: parts[0], onChangeText: onChange };

  switch (field.type) {
    case 'boolean':
      return (
        <Checkbox
          label={label}
          isChecked={input === true}
          onChange={onChange}
          isDisabled={isDisabled}
        />
      );
    case 'choice':
    case 'multiChoice': {
      const allowsMultiple = field.type === 'multiChoice';
      const toggleOption = (value: string): void => {
        if (allowsMultiple) {
          onChange(
            parts.includes(value) ? parts.filter(part => part !== value) : [...parts, value],
          );
        } else {
          onChange(value === input && !field.isRequired ? '' : value);
        }
      };
      return (
        <OptionGroup
          label={label}
          options={field.options.map(value => ({
            value,
            label: formatter.formatOption(field, value),
          }))}
          selectedValues={parts}
          onToggle={toggleOption}
          allowsMultiple={allowsMultiple}
          isDisabled={isDisabled}
        />
      );
    }
    case 'date':
      return <DateBox {...textProps} />;
    case 'dateTime':
      return <DateTimeBoxes boxProps={boxProps} parts={parts} onChange={onChange} />;
    case 'number': {
      const unsignedMode = field.isInteger ? 'numeric' : 'decimal';
      return (
        <TextBox
          {...textProps}
          {...(field.min < 0
            ? { keyboardType: 'numbers-and-punctuation' }
            : { inputMode: unsignedMode })}
          unit={field.measure?.[formatter.settings.units].symbol}
          isStrong
        />
      );
    }
    case 'babyWeight':
      if (!Array.isArray(input)) {
        return <TextBox {...textProps} inputMode="numeric" unit="g" isStrong />;
      }
      return (
        <Row gap="sm" wrap>
          <Column basis={POUNDS_BOX_WIDTH}>
            <TextBox
              {...textProps}
              label={t('form.pounds', { label })}
              onChangeText={text => onChange([text, parts[1]])}
              inputMode="numeric"
              unit="lb"
              isStrong
            />
          </Column>
          <Column basis={POUNDS_BOX_WIDTH}>
            <TextBox
              label={t('form.ounces', { label })}
              value={parts[1]}
              onChangeText={text => onChange([parts[0], text])}
              inputMode="decimal"
              unit="oz"
              isStrong
              isDisabled={isDisabled}
              hasError={hasError}
            />
          </Column>
        </Row>
      );
    default:
      return (
        <TextBox
          {...textProps}
          {...KEYBOARD_PROPS[field.type]}
          unit={field.type === 'money' ? '$' : undefined}
          placeholder={field.type === 'time' ? t('form.timePlaceholder') : undefined}
        />
      );
  }
}
