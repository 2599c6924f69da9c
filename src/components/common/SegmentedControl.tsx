import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACING } from '../../styles/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Use `background` inside a card. */
  track?: 'surface' | 'background';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  track = 'surface',
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} background={track} wrap style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="labelMedium"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, padding: 2 },
  segment: { flexGrow: 1, minWidth: 60, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.pill },
});
