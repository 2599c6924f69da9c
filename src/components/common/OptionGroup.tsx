import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useHasLargeText } from '../../styles/fontScale';
import { RADIUS, SIZE, SPACING } from '../../styles/theme';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { Icon } from './Icon';
import { Row } from './Layout';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Labels of this total length fit one line on a phone. */
const MAX_SINGLE_LINE_LENGTH = 22;
/** By option count. It breaks the options into even lines, so that the last one is not alone. */
const BALANCED_MIN_WIDTHS: Record<number, DimensionValue | undefined> = { 4: '40%', 5: '28%' };

interface Props {
  label: string;
  options: readonly Option[];
  selectedValues: readonly string[];
  onToggle(value: string): void;
  allowsMultiple?: boolean;
  /** One row of equal cells, whose labels wrap. Ignored with large text. */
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
  const hasLargeText = useHasLargeText();
  const totalLength = options.reduce((sum, option) => sum + option.label.length, 0);
  const isMultiline = useLayoutClass() === 'compact' && totalLength > MAX_SINGLE_LINE_LENGTH;
  const minWidth = (isMultiline && BALANCED_MIN_WIDTHS[options.length]) || SIZE.control;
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
              !allowsMultiple && options.length <= 5 && [styles.filling, { minWidth }],
              hasEqualWidths && !hasLargeText && styles.equal,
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
