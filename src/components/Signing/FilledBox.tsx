import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import { getSignature, isBoxComplete, type BoxAnswer } from '../../domain/paperwork/answers';
import { clamp, type Size, type TemplateBox } from '../../domain/paperwork/boxes';
import { fitSignature } from '../../domain/paperwork/signature';
import { LINE_SPACING, TEXT_PADDING, type TextLayout } from '../../services/pdf/boxText';
import { FONTS, PRESSED_OPACITY } from '../../styles/theme';
import { PAGE_COLORS } from '../Pdf/PageViewport';
import { getBoxFrame, getBoxLabel } from './describeBox';
import { SignatureStrokes } from './SignaturePad';

interface Props {
  box: TemplateBox;
  answer: BoxAnswer | undefined;
  /** The text as it will be printed, when it fits. */
  layout: TextLayout | undefined;
  needsAttention: boolean;
  displaySize: Size;
  /** Screen points for each point of the page. */
  scale: number;
  onPress(): void;
}

/** A box on the page, showing what will be printed. Screen readers use the list of fields. */
export function FilledBox({
  box,
  answer,
  layout,
  needsAttention,
  displaySize,
  scale,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const frame = getBoxFrame(box, displaySize);
  const tone = needsAttention ? 'warning' : 'primary';
  const color = PAGE_COLORS[tone];

  function renderText(lines: string[], fontSize: number, textColor: string): ReactElement {
    const style = { fontSize, lineHeight: fontSize * LINE_SPACING, color: textColor };
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={lines.length}
        style={[styles.text, style, { paddingHorizontal: TEXT_PADDING * scale }]}
      >
        {lines.join('\n')}
      </Text>
    );
  }

  function renderContent(): ReactElement | null {
    const isComplete = isBoxComplete(box, answer);
    if (box.type === 'check') {
      const size = Math.min(frame.width, frame.height) - 2;
      return isComplete ? <Check color={color} size={size} strokeWidth={3} /> : null;
    }
    if (isComplete && layout) {
      return renderText(layout.lines, layout.fontSize * scale, PAGE_COLORS.text);
    }
    if (isComplete && box.type === 'signature') {
      const size = { width: frame.width - 2, height: frame.height - 2 };
      const signature = fitSignature(getSignature(answer), size);
      return <SignatureStrokes signature={signature} color={PAGE_COLORS.text} strokeWidth={1.3} />;
    }
    const prompt = box.type === 'signature' ? t('signing.signHere') : getBoxLabel(t, box);
    return renderText([prompt], clamp(frame.height * 0.6, 4, 11 * scale), color);
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [
        frame,
        styles.box,
        { borderColor: color, backgroundColor: `${PAGE_COLORS[`${tone}Subtle`]}CC` },
        needsAttention && styles.dashed,
        box.type !== 'text' && styles.centered,
        pressed && styles.pressed,
      ]}
    >
      {renderContent()}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: 2, justifyContent: 'center' },
  dashed: { borderStyle: 'dashed' },
  centered: { alignItems: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  text: { fontFamily: FONTS.regular },
});
