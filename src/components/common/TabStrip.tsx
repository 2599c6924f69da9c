import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SPACING } from '../../styles/theme';
import { Row } from './Layout';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tabs: readonly Option[];
  value: string;
  onChange(value: string): void;
}

export function TabStrip({ tabs, value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="tablist" gap="lg" paddingX="lg">
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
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
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tab: { borderBottomWidth: 3, paddingTop: SPACING.xs },
});
