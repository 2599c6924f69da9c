import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '../../styles/theme';

const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isStruckThrough?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isStruckThrough,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const appearance = {
    color: colors[color],
    textAlign: align,
    textDecorationLine: isStruckThrough ? 'line-through' : undefined,
    flexGrow: grow ? 1 : 0,
    flexShrink: 1,
  } as const;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TYPOGRAPHY[variant], appearance, style]}
    />
  );
}
