import { Fragment, type ReactElement } from 'react';
import type { ColorName } from '../../styles/theme';
import { Card } from './Card';
import { Column, Row, VerticalDivider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Statistic {
  label: string;
  value: string | number;
  color?: ColorName;
  onPress?(): void;
}

export function StatisticsCard({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  return (
    <Card paddingX="xs" paddingY="md">
      <Row align="flex-start">
        {statistics.map(({ label, value, color = 'text', onPress }, index) => {
          const content = (
            <>
              <Text variant="title" color={color} align="center">
                {value}
              </Text>
              <Text variant="caption" color="textSecondary" align="center">
                {label}
              </Text>
            </>
          );
          return (
            <Fragment key={label}>
              {index > 0 && <VerticalDivider />}
              <Column grow paddingX="xs">
                {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
              </Column>
            </Fragment>
          );
        })}
      </Row>
    </Card>
  );
}
