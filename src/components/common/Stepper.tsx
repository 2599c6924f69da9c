import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useFontScale } from '../../styles/fontScale';
import { SPACING, type ColorName } from '../../styles/theme';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this, dense steps no longer fit one row on a phone and wrap three to a line. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;
const MAX_LABEL_FONT_SCALE = 1.6;

interface Step {
  label: string;
  caption?: string;
  /** An earlier step that never happened. */
  isSkipped?: boolean;
}

interface Props {
  steps: readonly Step[];
  currentIndex: number;
  /** Smaller labels, for six steps on a phone. */
  isDense?: boolean;
  onSelect?(index: number): void;
}

export function Stepper({ steps, currentIndex, isDense, onSelect }: Props): ReactElement {
  const isCompact = useLayoutClass() === 'compact';
  const isWrapped = useFontScale() > MAX_SINGLE_ROW_FONT_SCALE && isCompact && isDense;
  const denseStyle = isWrapped ? styles.third : styles.contentSized;

  function getLineColor(index: number): ColorName {
    if (index === 0 || index === steps.length) {
      return 'transparent';
    }
    return index <= currentIndex ? 'primary' : 'divider';
  }

  return (
    <Row align="flex-start" wrap={isWrapped} style={styles.steps}>
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isDone = index < currentIndex && !step.isSkipped;
        const color = isCurrent || isDone ? 'primary' : 'textSecondary';
        const labelVariant = isCurrent ? 'labelStrong' : 'label';
        const content = (
          <>
            <Row justify="center">
              <Line $color={getLineColor(index)} style={styles.leftLine} />
              <Line $color={getLineColor(index + 1)} style={styles.rightLine} />
              <Marker $color={color} $isFilled={isDone}>
                {isDone ? (
                  <Icon icon={Check} color="onPrimary" size={16} />
                ) : (
                  <Text variant="labelStrong" color={color} maxFontSizeMultiplier={1.2}>
                    {index + 1}
                  </Text>
                )}
              </Marker>
            </Row>
            <Text
              variant={isDense ? 'caption' : labelVariant}
              color={isCurrent ? 'primary' : 'text'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {step.label}
            </Text>
            {step.caption !== undefined && (
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {step.caption}
              </Text>
            )}
          </>
        );
        return (
          <Column key={index} grow={!isDense} style={isDense && denseStyle}>
            {onSelect ? <Touchable onPress={() => onSelect(index)}>{content}</Touchable> : content}
          </Column>
        );
      })}
    </Row>
  );
}

/** Positioned, because in Yoga a growing child stretches a content-sized step to the full width. */
const Line = styled.View<{ $color: ColorName }>`
  position: absolute;
  top: 16px;
  width: 50%;
  height: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Marker = styled.View<{ $color: ColorName; $isFilled: boolean }>`
  width: 34px;
  height: 34px;
  border-radius: 17px;
  border-width: 2px;
  align-items: center;
  justify-content: center;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'primary' : 'surface']};
`;

const styles = StyleSheet.create({
  steps: { rowGap: SPACING.sm },
  third: { width: '33.3%' },
  contentSized: { flexGrow: 1, flexShrink: 1 },
  leftLine: { left: 0 },
  rightLine: { right: 0 },
});
