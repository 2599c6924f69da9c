import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card } from '../../../components/common/Card';

interface Props {
  isSelected: boolean;
  children: ReactNode;
}

/** A list item that is outlined while the pane beside the list shows it. */
export function SelectableCard({ isSelected, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      paddingX="md"
      paddingY="xs"
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 2, borderColor: 'transparent' } });
