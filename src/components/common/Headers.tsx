import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { IconButton } from './Button';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';

const BAND_OVERLAP = 36;

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The white header of a detail screen. `children` go below the title. */
export function DetailHeader({
  title,
  subtitle,
  actions,
  children,
  onBack,
}: HeaderProps & { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutClass() === 'compact';
  const isShort = useIsShortWindow();
  return (
    <Column background="surface" style={{ paddingTop: insets.top + SPACING.xs }}>
      <Row
        gap="xs"
        paddingY={isShort ? 'none' : 'sm'}
        justify="flex-end"
        wrap
        style={[styles.detailRow, onBack && styles.rowWithBack]}
      >
        {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
        <Column basis={110} style={isShort && styles.inlineTitles}>
          <Text
            variant={isCompact || isShort ? 'heading' : 'title'}
            role="heading"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {children}
      <Divider />
    </Column>
  );
}

/** The teal header of a top-level screen. `children` is a card that overlaps its lower edge. */
export function BandHeader({ title, subtitle, actions, children }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const spansWindow = useLayoutClass() === 'compact';
  const isShort = useIsShortWindow();
  return (
    <Column>
      {spansWindow && <StatusBar barStyle="light-content" />}
      <Column
        background="band"
        paddingX="lg"
        style={{
          paddingTop: insets.top + (isShort ? SPACING.xs : SPACING.lg),
          paddingBottom: (isShort ? SPACING.xs : SPACING.md) + (children ? BAND_OVERLAP : 0),
        }}
      >
        <Row gap="sm" justify="space-between" wrap style={styles.bandRow}>
          <Column basis={100}>
            <Text variant="title" color="onBand" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="label" color="onBand">
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
      </Column>
      {children ? (
        <Column paddingX="md" style={styles.overlap}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  detailRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  rowWithBack: { paddingLeft: SPACING.xs },
  inlineTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  bandRow: { minHeight: SIZE.control },
  overlap: { marginTop: -BAND_OVERLAP },
});
