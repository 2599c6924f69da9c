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

/** A longer value takes a line of its own. */
const MAX_CELL_LENGTH = 60;

/** Read-only labels and values, in aligned columns. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactElement {
  const cellStyle = useLayoutClass() === 'compact' ? styles.halfCell : styles.thirdCell;
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {details.map(({ label, value, isFullWidth }, index) => (
        <Column
          key={index}
          style={[
            styles.cell,
            isFullWidth || value.length > MAX_CELL_LENGTH ? styles.fullCell : cellStyle,
          ]}
        >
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
  grid: { rowGap: SPACING.md },
  cell: { paddingRight: SPACING.sm },
  // A wider value pushes its neighbor to the next line, so that the value need not wrap.
  halfCell: { minWidth: '50%', maxWidth: '100%' },
  thirdCell: { width: '33.3%' },
  fullCell: { width: '100%' },
});
