import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column, Divider } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { Breakdown } from '../../../domain/reports/report';
import { RADIUS, SPACING } from '../../../styles/theme';
import { formatPeriod } from '../labels';

const MAX_BAR_HEIGHT = 110;

interface Props {
  breakdown: Breakdown;
  onSelect(figureKey: string): void;
}

/** Each column is a touch target, so a narrow window scrolls them, starting from the latest. */
export function BirthsChart({ breakdown: { figures }, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const maxCount = Math.max(1, ...figures.map(({ count }) => count));
  const isMonthly = figures[0].key.includes('-');
  return (
    <Card title={t(isMonthly ? 'reports.birthsByMonth' : 'reports.birthsByYear')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.columns}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {figures.map(({ key, count }, index) => {
          const period = key.split('.')[1];
          const showsYear = isMonthly && (index === 0 || period.endsWith('-01'));
          return (
            <Touchable
              key={key}
              disabled={count === 0}
              onPress={() => onSelect(key)}
              style={styles.column}
            >
              <Text
                variant="labelStrong"
                color={count > 0 ? 'primary' : 'textSecondary'}
                align="center"
              >
                {count}
              </Text>
              <Column
                background="accent"
                style={[styles.bar, { height: (count / maxCount) * MAX_BAR_HEIGHT }]}
              />
              <Divider />
              <Text variant="caption" color="textSecondary" align="center" style={styles.period}>
                {formatPeriod(period, 'MMM')}
                {isMonthly && `\n${showsYear ? period.slice(0, 4) : '\u00a0'}`}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, justifyContent: 'flex-end' },
  period: { paddingHorizontal: SPACING.xs },
  bar: {
    alignSelf: 'center',
    width: 28,
    borderTopLeftRadius: RADIUS.chip,
    borderTopRightRadius: RADIUS.chip,
  },
});
