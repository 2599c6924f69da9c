import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon, type IconComponent } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useHasLargeText } from '../../../styles/fontScale';
import { RADIUS, SIZE, SPACING } from '../../../styles/theme';

interface Props {
  label: string;
  icon: IconComponent;
  color?: 'primary' | 'danger';
  /** Puts the icon beside the label, at the height of the smallest target. */
  isInline?: boolean;
  onPress(): void;
}

/** A labor action for narrow windows, where a row of full buttons does not fit. */
export function ActionTile({
  label,
  icon,
  color = 'primary',
  isInline,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const hidesIcon = useHasLargeText() && isInline;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.tile,
        isInline ? styles.inline : styles.stacked,
        { borderColor: colors[color] },
      ]}
    >
      {!hidesIcon && <Icon icon={icon} color={color} size={isInline ? 18 : 22} />}
      <Text variant={isInline ? 'labelMedium' : 'caption'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  inline: { flexDirection: 'row', gap: SPACING.xs },
  stacked: { minHeight: SIZE.laborAction },
});
