import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../contexts/RegionalContext';
import { UNRECORDED, type Breakdown } from '../../../domain/reports/report';
import { useFontScale } from '../../../styles/fontScale';
import { RADIUS } from '../../../styles/theme';
import { formatCategory, formatShare } from '../labels';

const SHARE_WIDTH = 38;

interface Props {
  breakdown: Breakdown;
  /** The width below which the card moves to the next row. */
  basis: number;
  onSelect(figureKey: string): void;
}

/** A bar for each category's share of the total. */
export function BreakdownCard({
  breakdown: { name, total, figures },
  basis,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fontScale = useFontScale();
  return (
    <Card title={t(`reports.breakdowns.${name}.title`)} gap="none" basis={basis}>
      <Text variant="label" color="textSecondary">
        {t(`reports.breakdowns.${name}.total`, { count: total })}
      </Text>
      {figures.map(({ key, count }) => (
        <Touchable key={key} disabled={count === 0} onPress={() => onSelect(key)}>
          <Row gap="sm">
            <Text variant="label" color={count > 0 ? 'text' : 'textSecondary'} grow>
              {formatCategory(formatter, key)}
            </Text>
            <Text
              variant="labelStrong"
              color={count > 0 ? 'primary' : 'textSecondary'}
              style={styles.count}
            >
              {count}
            </Text>
            <Text
              variant="label"
              color="textSecondary"
              align="right"
              style={[styles.share, { minWidth: SHARE_WIDTH * fontScale }]}
            >
              {formatShare(count / total)}
            </Text>
          </Row>
          <Column background="primarySubtle" style={styles.track}>
            <Column
              grow
              background={key.endsWith(UNRECORDED) ? 'inputBorder' : 'accent'}
              style={{ width: `${(count / total) * 100}%` }}
            />
          </Column>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  share: { flexShrink: 0 },
  track: { height: 8, marginTop: 2, borderRadius: RADIUS.chip, overflow: 'hidden' },
});
