import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getSignature,
  getText,
  isBoxComplete,
  type BoxAnswer,
} from '../../domain/paperwork/answers';
import type { TemplateBox } from '../../domain/paperwork/boxes';
import type { Signature } from '../../domain/paperwork/signature';
import { Button } from '../common/Button';
import { Checkbox } from '../common/Checkbox';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { TextBox, type TextBoxProps } from '../common/TextBox';
import { getBoxLabel } from './describeBox';
import { SignaturePad } from './SignaturePad';

interface Props {
  box: TemplateBox;
  answer: BoxAnswer | undefined;
  /** Why the answer cannot be printed. */
  problem: string | undefined;
  isMultiline: boolean;
  /** A signature from another box of this document, which can be repeated here. */
  earlierSignature: Signature | undefined;
  inputRef: TextBoxProps['ref'];
  onChange(answer: BoxAnswer): void;
}

/** The thumb-sized control for one box of the page. */
export function BoxControl({
  box,
  answer,
  problem,
  isMultiline,
  earlierSignature,
  inputRef,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = getBoxLabel(t, box);
  const signature = getSignature(answer);
  const isComplete = isBoxComplete(box, answer) && !problem;
  const status = box.required ? (
    <Icon
      icon={isComplete ? CircleCheck : Circle}
      color={isComplete ? 'success' : 'warning'}
      size={20}
    />
  ) : (
    <Text variant="label" color="textSecondary">
      {t('signing.optional')}
    </Text>
  );

  if (box.type === 'check') {
    return (
      <Row gap="sm">
        <Column grow>
          <Checkbox label={label} isChecked={answer === true} onChange={onChange} />
        </Column>
        {status}
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="labelMedium" grow>
          {label}
        </Text>
        {status}
      </Row>
      {box.type === 'text' ? (
        <TextBox
          ref={inputRef}
          label={label}
          value={getText(answer)}
          multiline={isMultiline}
          autoCorrect={false}
          hasError={problem !== undefined}
          onChangeText={onChange}
        />
      ) : (
        <>
          <SignaturePad label={label} signature={signature} onChange={onChange} />
          <Row gap="sm" wrap>
            <Column basis={140}>
              <Text
                variant="label"
                color={signature.length > 0 && !isComplete ? 'warning' : 'textSecondary'}
              >
                {t(signature.length > 0 && !isComplete ? 'signing.tooShort' : 'signing.padHint')}
              </Text>
            </Column>
            {signature.length === 0 && earlierSignature ? (
              <Button
                label={t('signing.repeatSignature')}
                variant="text"
                onPress={() => onChange(earlierSignature)}
              />
            ) : (
              <Button label={t('signing.clear')} variant="text" onPress={() => onChange([])} />
            )}
          </Row>
        </>
      )}
      {problem !== undefined && (
        <Text variant="labelMedium" color="danger" aria-live="polite">
          {problem}
        </Text>
      )}
    </Column>
  );
}
