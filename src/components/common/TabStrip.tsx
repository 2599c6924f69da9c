import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SIZE, SPACING } from '../../styles/theme';
import { IconButton } from './Button';
import type { IconComponent } from './Icon';
import { Row } from './Layout';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

const EDGE_MARGIN = SPACING.xxl;
const PAGE_RATIO = 0.7;

interface Props {
  tabs: readonly Option[];
  value: string;
  onChange(value: string): void;
}

/** Tabs that scroll, with arrows beside them when they overflow. */
export function TabStrip({ tabs, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle | undefined>>({});
  const [fullWidth, setFullWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const isOverflowing = contentWidth > fullWidth;
  const width = isOverflowing ? fullWidth - 2 * SIZE.minTarget : fullWidth;
  const selectedLayout = layouts[value];

  function scrollTo(x: number, animated = true): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, Math.min(x, contentWidth - width)), animated });
  }

  function renderArrow(
    icon: IconComponent,
    labelKey: string,
    direction: number,
    isAtEnd: boolean,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={t(labelKey)}
        color={isAtEnd ? 'divider' : 'primary'}
        onPress={() => scrollTo(offset + direction * width * PAGE_RATIO)}
      />
    );
  }

  const revealTab = useEffectEvent((tab: LayoutRectangle) => {
    const minOffset = tab.x + tab.width + EDGE_MARGIN - width;
    scrollTo(Math.min(Math.max(offset, minOffset), tab.x - EDGE_MARGIN), false);
  });
  useEffect(() => {
    if (selectedLayout && width > 0) {
      revealTab(selectedLayout);
    }
  }, [selectedLayout, width, contentWidth]);

  return (
    <Row onLayout={event => setFullWidth(event.nativeEvent.layout.width)}>
      {isOverflowing && renderArrow(ChevronLeft, 'client.previousTabs', -1, offset <= 0)}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={setContentWidth}
        onScroll={event => setOffset(event.nativeEvent.contentOffset.x)}
        style={styles.strip}
      >
        <Row role="tablist" gap="lg" paddingX="lg">
          {tabs.map(tab => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLayouts(current => ({ ...current, [tab.value]: layout }))
                }
                style={[
                  styles.tab,
                  { borderBottomColor: isSelected ? colors.primary : colors.transparent },
                ]}
              >
                <Text
                  variant="labelMedium"
                  color={isSelected ? 'primary' : 'textSecondary'}
                  align="center"
                >
                  {tab.label}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
      {isOverflowing &&
        renderArrow(ChevronRight, 'client.nextTabs', 1, offset >= contentWidth - width - 1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tab: { borderBottomWidth: 3, paddingTop: SPACING.xs },
});
