import Ambulance from 'lucide-react-native/icons/ambulance';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafetyBanner } from '../../../components/Chart/SafetyBanner';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { StackHeader } from '../../../components/Shell/StackHeader';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { LaborChart } from '../../../domain/labor/birthChart';
import { getFullName } from '../../../domain/names';
import { usePractice } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { describeBirthAddress } from '../../../services/formatting/labor';
import { SPACING } from '../../../styles/theme';
import { useLayoutClass } from '../../../styles/useLayoutClass';
import { useTransferSheet } from '../../Transfers/useTransferSheet';
import { ActionTile } from './ActionTile';
import { ENTRY_ICONS } from './entryIcons';

interface Props {
  birth: LaborChart;
  subtitle: string;
  canChart: boolean;
  onBloodLoss(): void;
}

/** Stays on screen, so that the emergency actions and the address never scroll away. */
export function LaborHeader({ birth, subtitle, canChart, onBloodLoss }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExpanded = useLayoutClass() === 'expanded';
  const address = describeBirthAddress(useFormatter(), birth, usePractice());
  const transferSheet = useTransferSheet(birth);
  const { chart, episode, labor } = birth;
  const actions = [
    {
      label: t('laborEntry.fields.kindOptions.emergency'),
      icon: ENTRY_ICONS.emergency,
      onPress: () =>
        navigation.navigate(ROUTES.emergency, { clientId: labor.clientId, laborId: labor.id }),
    },
    {
      label: t('laborEntry.fields.kindOptions.bloodLoss'),
      icon: ENTRY_ICONS.bloodLoss,
      onPress: onBloodLoss,
    },
    { label: t('transfer.action'), icon: Ambulance, onPress: transferSheet.open },
  ];
  const buttons = (
    <Row gap="sm">
      {actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'dangerFilled' : 'danger'} />
      ))}
    </Row>
  );
  return (
    <StackHeader
      title={getFullName(chart.client)}
      subtitle={subtitle}
      actions={canChart && isExpanded && buttons}
    >
      <Row wrap justify="space-between">
        <Column style={styles.shrinking}>
          <SafetyBanner chart={chart} episode={episode} />
        </Column>
        <Row gap="xs" paddingX="lg" style={[styles.shrinking, styles.line]}>
          <Icon icon={MapPin} color="textSecondary" size={16} />
          <Text variant="labelMedium" selectable>
            {address}
          </Text>
        </Row>
      </Row>
      {canChart && !isExpanded && (
        <Row gap="xs" paddingX="md" wrap style={styles.line}>
          {actions.map(action => (
            <ActionTile key={action.label} {...action} color="danger" isInline />
          ))}
        </Row>
      )}
      {transferSheet.element}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  line: { paddingBottom: SPACING.sm },
});
