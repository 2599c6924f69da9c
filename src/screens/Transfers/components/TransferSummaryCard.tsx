import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Column, Divider, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useHasLargeText } from '../../../styles/fontScale';
import type { TransferSummary } from '../../../services/formatting/transferSummary/sections';

export function TransferSummaryCard({ summary }: { summary: TransferSummary }): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <Card title={summary.title}>
      {summary.sections.map(({ title, lines }) => (
        <Column key={title} gap="sm">
          <Divider />
          <Text variant="bodyStrong" color="primary">
            {title}
          </Text>
          {lines.map(({ label, value, isFlagged }, index) => (
            <Row
              key={index}
              gap={isStacked ? 'none' : 'sm'}
              align="baseline"
              wrap={isStacked}
              accessible
            >
              <Text
                variant="label"
                color="textSecondary"
                style={isStacked ? styles.stackedLabel : styles.label}
              >
                {label}
              </Text>
              <Row basis={isStacked ? '100%' : 0} gap="xs">
                <Text
                  variant={isFlagged ? 'bodyStrong' : 'body'}
                  color={isFlagged ? 'danger' : 'text'}
                >
                  {value}
                </Text>
                {isFlagged && <Icon icon={TriangleAlert} color="danger" size={14} />}
              </Row>
            </Row>
          ))}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { width: '32%' }, stackedLabel: { width: '100%' } });
