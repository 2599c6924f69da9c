import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Detail {
  label: string;
  value: string;
  isFullWidth?: boolean;
}

/** Read-only labels and values, in as many columns as fit. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactElement {
  const isCompact = useLayoutClass() === 'compact';
  const cellStyle = [styles.cell, isCompact && styles.compactCell];
  return (
    <Row gap="md" wrap align="flex-start" style={!isCompact && styles.spacedColumns}>
      {details.map(({ label, value, isFullWidth }, index) => (
        <Column key={index} style={isFullWidth ? styles.full : cellStyle}>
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
  compactCell: { minWidth: 120 },
  spacedColumns: { columnGap: SPACING.xl },
  full: { width: '100%' },
});
