import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW } from '../../styles/theme';
import { Column, Row, type BoxProps } from './Layout';
import { Text } from './Text';

interface Props extends BoxProps {
  title?: string;
  /** Follows the title in a lighter type, such as a chart's unit. */
  titleSuffix?: string;
  action?: ReactNode;
}

export function Card({
  title,
  titleSuffix,
  action,
  children,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Column background="surface" padding="lg" gap="md" {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="heading" role="heading">
            {title}
            {titleSuffix !== undefined && <Text color="textSecondary"> {titleSuffix}</Text>}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card, boxShadow: SHADOW } });
