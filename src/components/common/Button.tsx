import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS, SIZE, SPACING, type ColorName } from '../../styles/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'transparent', border: 'primary', content: 'primary' },
  danger: { fill: 'transparent', border: 'danger', content: 'danger' },
  dangerFilled: { fill: 'danger', border: 'danger', content: 'onPrimary' },
  text: { fill: 'transparent', border: 'transparent', content: 'primary' },
  dangerText: { fill: 'transparent', border: 'transparent', content: 'danger' },
  onBand: { fill: 'surface', border: 'surface', content: 'primary' },
  disabled: { fill: 'divider', border: 'divider', content: 'textSecondary' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconComponent;
  /** For screen readers, when `label` is ambiguous out of context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The height of a labor action. */
  isLarge?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isDisabled,
  isBusy,
  isLarge,
  grow,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        border === 'transparent' && styles.borderless,
        isLarge && styles.large,
        grow && styles.grow,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} size={20} />
      )}
      <Text variant="button" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  borderless: { minHeight: SIZE.minTarget, paddingHorizontal: SPACING.sm },
  large: { minHeight: SIZE.laborAction },
  grow: { flexGrow: 1 },
  iconButton: { alignItems: 'center' },
});
