import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafetyBanner } from '../../../components/Chart/SafetyBanner';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { LaborChart } from '../../../domain/labor/birthChart';
import { usePractice } from '../../../queries/practice';
import { describeBirthAddress } from '../../../services/formatting/labor';
import { SPACING } from '../../../styles/theme';

/** The safety banner and the address for a 911 call. */
export function LaborBanner({ birth }: { birth: LaborChart }): ReactElement {
  const address = describeBirthAddress(useFormatter(), birth, usePractice());
  return (
    <Row wrap justify="space-between">
      <Column style={styles.banner}>
        <SafetyBanner chart={birth.chart} episode={birth.episode} />
      </Column>
      <Row gap="xs" paddingX="lg" style={styles.address}>
        <Icon icon={MapPin} color="textSecondary" size={16} />
        <Text variant="labelMedium" selectable>
          {address}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { flexShrink: 1 },
  address: { flexShrink: 1, paddingBottom: SPACING.sm },
});
