import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../contexts/RegionalContext';
import { toCalendarDate, type CalendarDate, type Instant } from '../../../domain/dates';

const PREVIEW_LENGTH = 200;

interface Props {
  leading: ReactNode;
  title: string;
  preview: string;
  at: Instant;
  today: CalendarDate;
  /** Darkens the preview of what nobody has dealt with. */
  isNew: boolean;
  badge?: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

export function InboxCard({
  leading,
  title,
  preview,
  at,
  today,
  isNew,
  badge,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const date = toCalendarDate(at, formatter.settings.timezone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = isThisYear ? formatter.formatShortDate(date) : formatter.formatDate(date);
  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.card, isSelected && { borderColor: colors.primary }]}>
        <Row gap="sm">
          {leading}
          <Column grow>
            <Row gap="sm">
              <Text variant="bodyStrong" numberOfLines={1} grow>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary" style={styles.time}>
                {date === today ? formatter.formatTime(at) : dateText}
              </Text>
            </Row>
            <Row gap="sm" wrap>
              <Column basis={110}>
                <Text
                  variant={isNew ? 'labelMedium' : 'label'}
                  color={isNew ? 'text' : 'textSecondary'}
                  numberOfLines={2}
                >
                  {preview.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
                </Text>
              </Column>
              {badge}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: 'transparent', paddingVertical: 10, paddingHorizontal: 10 },
  time: { flexShrink: 0 },
});
