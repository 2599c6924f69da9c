import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/fields/validation';
import { getSignature, isBoxComplete, type BoxAnswer } from '../../domain/paperwork/answers';
import type { Size, TemplateBox } from '../../domain/paperwork/boxes';
import { SPACING } from '../../styles/theme';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { TextBox } from '../common/TextBox';
import { BoxControl } from './BoxControl';
import type { SigningForm } from './useSigningForm';

/** In points. A taller box takes line breaks. */
const MULTILINE_HEIGHT = 36;

export interface SigningFieldsHandle {
  revealBox(boxId: string): void;
}

interface Props {
  form: SigningForm;
  pageSizes: readonly Size[];
  /** The box to reveal once its control is laid out. */
  initialBoxId?: string;
  onChange(box: TemplateBox, answer: BoxAnswer): void;
  /** Scrolls the enclosing scroll view, of which this card is a direct child. */
  scrollTo(y: number): void;
  ref?: Ref<SigningFieldsHandle>;
}

/** A control for each box of the document, and the signer's name. */
export function SigningFields({
  form,
  pageSizes,
  initialBoxId,
  onChange,
  scrollTo,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const cardOffset = useRef(0);
  const controlOffsets = useRef<Record<string, number>>({});
  const inputs = useRef<Record<string, { focus(): void } | null>>({});
  const { boxes, answers, remainingCount } = form;
  const signedBox = boxes.find(
    box => box.type === 'signature' && isBoxComplete(box, answers[box.id]),
  );

  function revealBox(boxId: string): void {
    scrollTo(cardOffset.current + controlOffsets.current[boxId] - SPACING.lg);
    inputs.current[boxId]?.focus();
  }
  useImperativeHandle(ref, () => ({ revealBox }));

  function recordControlOffset(boxId: string, y: number): void {
    const isFirstLayout = !(boxId in controlOffsets.current);
    controlOffsets.current[boxId] = y;
    if (isFirstLayout && boxId === initialBoxId) {
      revealBox(boxId);
    }
  }

  return (
    <View
      onLayout={({ nativeEvent }) => {
        cardOffset.current = nativeEvent.layout.y;
      }}
    >
      <Card
        title={
          remainingCount > 0
            ? t('signing.remaining', { count: remainingCount })
            : t('signing.ready')
        }
      >
        {boxes.map((box, index) => (
          <Column
            key={box.id}
            gap="xs"
            onLayout={({ nativeEvent }) => recordControlOffset(box.id, nativeEvent.layout.y)}
          >
            {pageSizes.length > 1 && box.page !== boxes[index - 1]?.page && (
              <Text variant="caption" color="textSecondary">
                {t('signing.onPage', { pageNumber: box.page + 1 })}
              </Text>
            )}
            <BoxControl
              box={box}
              answer={answers[box.id]}
              problem={form.problems[box.id]}
              isMultiline={box.h * pageSizes[box.page].height >= MULTILINE_HEIGHT}
              earlierSignature={signedBox && getSignature(answers[signedBox.id])}
              inputRef={input => {
                inputs.current[box.id] = input;
              }}
              onChange={answer => onChange(box, answer)}
            />
          </Column>
        ))}
        <Column gap="xs">
          <Text variant="labelMedium">{t('signing.signerName')}</Text>
          <TextBox
            label={t('signing.signerName')}
            value={form.signerName}
            maxLength={2 * MAX_SHORT_TEXT_LENGTH + 1}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={form.setSignerName}
          />
        </Column>
        <Text variant="label" color="textSecondary">
          {t('signing.consent')}
        </Text>
      </Card>
    </View>
  );
}
