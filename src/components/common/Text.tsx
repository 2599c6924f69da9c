import { useContext, type ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { MaxFontScaleContext } from '../../styles/fontScale';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '../../styles/theme';

/** Cairo's ascent plus descent, in ems. */
const NATURAL_LINE_HEIGHT = 1.874;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isStruckThrough?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

/**
 * iOS takes all of a reduced line height off the ascent, which raises the text and clips accents.
 * This moves the text back to the center of its line without changing the layout.
 */
function getBaselineCorrection(variant: TextVariant, maxFontScale: number): TextStyle {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  const offset = ((fontSize * NATURAL_LINE_HEIGHT - lineHeight) / 2) * fontScale;
  return { paddingTop: offset, marginBottom: -offset };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isStruckThrough,
  grow,
  maxFontSizeMultiplier,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const inheritedMaxFontScale = useContext(MaxFontScaleContext);
  const maxFontScale = maxFontSizeMultiplier ?? inheritedMaxFontScale;
  const appearance = {
    color: colors[color],
    textAlign: align,
    textDecorationLine: isStruckThrough ? 'line-through' : undefined,
    flexGrow: grow ? 1 : 0,
    flexShrink: 1,
  } as const;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        appearance,
        Platform.OS === 'ios' && getBaselineCorrection(variant, maxFontScale),
        style,
      ]}
    />
  );
}
