import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  color?: 'primary' | 'danger';
}

/** A switch whose whole row is the target. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  color = 'primary',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row gap="md">
        <Row
          justify={isOn ? 'flex-end' : 'flex-start'}
          style={[styles.track, { backgroundColor: isOn ? colors[color] : colors.inputBorder }]}
        >
          <Column background="surface" style={styles.thumb} />
        </Row>
        <Column style={styles.labels}>
          <Text variant="button" color={isOn ? color : 'text'}>
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="label" color="textSecondary">
              {description}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  labels: { flexShrink: 1 },
});
