import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../contexts/RegionalContext';
import type { Chart } from '../../domain/chart';
import { findCurrentEpisode } from '../../domain/episodes';
import type { Episode } from '../../domain/records';
import { useToday } from '../../hooks/useNow';
import { SIZE, SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { listSafetyFacts } from './safetyFacts';

/** On a shorter phone, the routine facts are one tap away. */
const MIN_FULL_BANNER_HEIGHT = 700;
const CHIP_HEIGHT = 22;

interface Props {
  chart: Chart;
  /** The episode that the screen is about. Default: the current one. */
  episode?: Episode;
  /** Says whose facts these are, on a screen about someone else. */
  caption?: string;
}

/** The facts that every clinical screen shows. It never appears in the kiosk. */
export function SafetyBanner({ chart, caption, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isCompact = useLayoutClass() === 'compact';
  const isShort = useIsShortWindow(MIN_FULL_BANNER_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const episode = props.episode ?? findCurrentEpisode(chart, today, formatter.settings.timezone);
  const facts = listSafetyFacts(formatter, chart, episode, today);
  const criticalFacts = facts.filter(fact => fact.isAlwaysShown || fact.tone !== 'primary');
  const routineCount = facts.length - criticalFacts.length;
  const isCollapsible = isCompact && isShort && routineCount > 1;
  return (
    <Row
      role="group"
      aria-label={t('banner.label')}
      gap="xs"
      wrap
      paddingX="lg"
      style={styles.banner}
    >
      {caption !== undefined && (
        <Text variant="labelStrong" color="textSecondary">
          {caption}
        </Text>
      )}
      {(isCollapsible && !isExpanded ? criticalFacts : facts).map(
        ({ label, tone, hasAlertIcon }) => (
          <Chip
            key={label}
            label={label}
            tone={tone}
            icon={hasAlertIcon ? TriangleAlert : undefined}
          />
        ),
      )}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          hitSlop={(SIZE.minTarget - CHIP_HEIGHT) / 2}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Chip
            label={
              isExpanded ? t('banner.showLess') : t('banner.showMore', { total: routineCount })
            }
            icon={isExpanded ? ChevronUp : ChevronDown}
          />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.sm },
  toggle: { minHeight: CHIP_HEIGHT },
});
