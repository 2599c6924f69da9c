import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { LaborChart } from '../../../domain/labor/birthChart';
import { usePractice } from '../../../queries/practice';
import { describeBirthAddress } from '../../../services/formatting/labor';
import { SPACING } from '../../../styles/theme';

/** The address for a 911 call, spaced like the safety banner that it follows. */
export function BirthAddress({ birth }: { birth: LaborChart }): ReactElement {
  return (
    <Row gap="xs" paddingX="lg" style={styles.address}>
      <Icon icon={MapPin} color="textSecondary" size={16} />
      <Text variant="labelMedium" selectable>
        {describeBirthAddress(useFormatter(), birth, usePractice())}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ address: { flexShrink: 1, paddingBottom: SPACING.sm } });
