import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { Column } from './Layout';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      background="divider"
      style={styles.bar}
    >
      <Column background="primary" style={[styles.bar, { width: `${percent}%` }]} />
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.chip } });
