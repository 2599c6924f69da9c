import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { SPACING, type ColorName } from '../../styles/theme';
import { Icon, type IconComponent } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAX_FONT_SCALE = 1.3;

interface Props {
  icon: IconComponent;
  label: string;
  detail?: string;
  color?: ColorName;
  isSelected: boolean;
  useBadgeCount?(): number;
  onPress(): void;
}

/** An item of the rail or the bottom bar. */
export function NavigationButton({
  icon,
  label,
  detail,
  color,
  isSelected,
  useBadgeCount = () => 0,
  onPress,
}: Props): ReactElement {
  const badgeCount = useBadgeCount();
  const badgeText = badgeCount > 99 ? '99+' : String(badgeCount);
  const contentColor = color ?? (isSelected ? 'primary' : 'textSecondary');
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={[label, detail, badgeCount > 0 && badgeText].filter(Boolean).join(' ')}
      onPress={onPress}
      style={styles.button}
    >
      <Pill $isSelected={isSelected}>
        <Icon icon={icon} color={contentColor} />
      </Pill>
      <Text
        variant="caption"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {detail ? `${label}\n${detail}` : label}
      </Text>
      {badgeCount > 0 && (
        <Badge>
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1}>
            {badgeText}
          </Text>
        </Badge>
      )}
    </Touchable>
  );
}

const Pill = styled.View<{ $isSelected: boolean }>`
  width: 52px;
  height: 32px;
  border-radius: 16px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primarySubtle' : 'transparent']};
`;

const Badge = styled.View`
  position: absolute;
  top: 2px;
  left: 50%;
  margin-left: 4px;
  min-width: 18px;
  padding: 0px 4px;
  border-radius: 9px;
  align-items: center;
  background-color: ${({ theme }) => theme.colors.danger};
`;

const styles = StyleSheet.create({ button: { alignItems: 'center', paddingVertical: SPACING.xs } });
