import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS, SIZE, SPACING } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  options: readonly Option[];
  selectedValues: readonly string[];
  onToggle(value: string): void;
  allowsMultiple?: boolean;
  /** One row of equal cells, whose labels wrap. */
  hasEqualWidths?: boolean;
  isDisabled?: boolean;
}

/** One-tap choices that wrap onto further lines. */
export function OptionGroup({
  label,
  options,
  selectedValues,
  onToggle,
  allowsMultiple,
  hasEqualWidths,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  const selectedColor = isDisabled ? colors.textSecondary : colors.primary;
  const idleBorderColor = isDisabled ? colors.divider : colors.inputBorder;
  return (
    <Row role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label} gap="sm" wrap>
      {options.map(option => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onToggle(option.value)}
            style={[
              styles.option,
              !allowsMultiple && options.length <= 5 && styles.filling,
              hasEqualWidths && styles.equal,
              isSelected
                ? { backgroundColor: selectedColor, borderColor: selectedColor }
                : { borderColor: idleBorderColor },
            ]}
          >
            {allowsMultiple && isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
            <Text variant="labelMedium" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZE.control,
    minWidth: SIZE.control,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  equal: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACING.xs },
  filling: { flexGrow: 1 },
});
