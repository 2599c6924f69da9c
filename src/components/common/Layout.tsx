import type { ComponentRef, ReactElement, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useFontScale } from '../../styles/fontScale';
import { SPACING, type ColorName, type Spacing } from '../../styles/theme';

export interface BoxProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Shares the parent's free space along its main axis. */
  grow?: boolean;
  /** In a wrapping row: the width below which the box moves to the next line. Grows with the text. */
  basis?: number | '100%';
  background?: ColorName;
  ref?: Ref<ComponentRef<typeof View>>;
}

function Box({
  direction,
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  wrap,
  grow,
  basis,
  background,
  style,
  ...props
}: BoxProps & { direction: 'row' | 'column' }): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const flexBasis = typeof basis === 'number' ? basis * fontScale : basis;
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: gap && SPACING[gap],
    paddingHorizontal: paddingX && SPACING[paddingX],
    paddingVertical: paddingY && SPACING[paddingY],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    backgroundColor: background && colors[background],
    ...(grow && { flex: 1 }),
    ...(basis !== undefined && { flexBasis, flexGrow: 1, flexShrink: 1 }),
  };
  return <View {...props} style={[layout, style]} />;
}

export function Column(props: BoxProps): ReactElement {
  return <Box direction="column" {...props} />;
}

export function Row(props: BoxProps): ReactElement {
  return <Box direction="row" align="center" {...props} />;
}

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export const VerticalDivider = styled.View`
  width: 1px;
  align-self: stretch;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** Centers content and keeps it from stretching across a wide window. */
export const BoundedColumn = styled.View<{ $maxWidth: number }>`
  width: 100%;
  max-width: ${({ $maxWidth }) => $maxWidth}px;
  align-self: center;
`;
