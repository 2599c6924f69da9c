import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Detail {
  label: string;
  value: string;
  isFullWidth?: boolean;
}

/** Read-only labels and values, in as many columns as fit. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactElement {
  return (
    <Row gap="md" wrap align="flex-start">
      {details.map(({ label, value, isFullWidth }, index) => (
        <Column key={index} style={isFullWidth ? styles.full : styles.cell}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 150, maxWidth: '100%' },
  full: { width: '100%' },
});
