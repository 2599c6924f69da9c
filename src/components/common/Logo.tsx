import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const PINARD_HORN_PATH =
  'M15 10h18v3.5h-6.4c0 10 1.6 16.5 6.9 24.5h-19c5.3-8 6.9-14.5 6.9-24.5H15z';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={colors.primary} />
        <Path d={PINARD_HORN_PATH} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
