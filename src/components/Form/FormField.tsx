import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Field } from '../../domain/fields/definition';
import { getInputName } from '../../domain/fields/form';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { FieldControl } from './FieldControl';
import type { FieldForm } from './useFieldForm';

const PHONE_BASIS_BY_WIDTH = { narrow: 124, wide: 260, full: '100%' } as const;
/** Four narrow fields or two wide ones fill a row, so the columns of a form line up. */
const TABLET_BASIS_BY_WIDTH = { narrow: 140, wide: 292, full: '100%' } as const;
const WIDTH_BY_TYPE: Partial<Record<Field['type'], Field['width']>> = {
  number: 'narrow',
  money: 'narrow',
  time: 'narrow',
  multiline: 'full',
  choice: 'full',
  multiChoice: 'full',
  boolean: 'full',
  dateTime: 'full',
};

interface Props {
  hookForm: FieldForm['hookForm'];
  field: Field;
  /** The field that Return moves to. */
  nextPath?: string;
  hintText?: string;
  hintTone?: 'warning' | 'danger';
  isDisabled?: boolean;
  autoFocus?: boolean;
  onSubmit?(): void;
}

function FormFieldView({
  hookForm,
  field,
  nextPath,
  hintText,
  hintTone,
  isDisabled,
  autoFocus,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: input,
    fieldState,
    formState,
  } = useController({ control: hookForm.control, name: getInputName(field.path) });
  const basisByWidth =
    useLayoutClass() === 'compact' ? PHONE_BASIS_BY_WIDTH : TABLET_BASIS_BY_WIDTH;
  const { isSubmitted } = formState;
  const label = t(field.labelKey);
  const error = fieldState.error?.message;
  const message = error ?? hintText;
  const tone = error ? 'danger' : hintTone;
  return (
    <Column gap="xs" basis={basisByWidth[field.width ?? WIDTH_BY_TYPE[field.type] ?? 'wide']}>
      {field.type !== 'boolean' && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <FieldControl
        field={field}
        input={input.value}
        onChange={value => {
          input.onChange(value);
          // A rule across fields can show its problem on another field.
          if (isSubmitted) {
            hookForm.trigger();
          }
        }}
        boxProps={{
          label,
          isDisabled,
          autoFocus,
          ref: input.ref,
          hasError: error !== undefined,
          returnKeyType: nextPath ? 'next' : 'done',
          submitBehavior: nextPath ? 'submit' : 'blurAndSubmit',
          onSubmitEditing: () =>
            nextPath ? hookForm.setFocus(getInputName(nextPath)) : onSubmit?.(),
        }}
      />
      {message !== undefined && (
        <Row gap="xs" align="flex-start" aria-live="polite">
          {tone && (
            <Column paddingY="xs">
              <Icon icon={CircleAlert} color={tone} size={14} />
            </Column>
          )}
          <Text variant={tone ? 'labelMedium' : 'label'} color={tone ?? 'textSecondary'}>
            {message}
          </Text>
        </Row>
      )}
    </Column>
  );
}

/** Memoized, so that a keystroke renders only the field that changed. */
export const FormField = memo(FormFieldView);
