import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { StackHeader } from '../../../components/Shell/StackHeader';
import type { LaborChart } from '../../../domain/labor/birthChart';
import { getFullName } from '../../../domain/names';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { SPACING } from '../../../styles/theme';
import { useLayoutClass } from '../../../styles/useLayoutClass';
import { useTransferSheet } from '../../Transfers/useTransferSheet';
import { ActionTile } from './ActionTile';
import { ENTRY_ICONS } from './entryIcons';

interface Props {
  birth: LaborChart;
  subtitle: string;
  banner: ReactNode;
  canChart: boolean;
  onBloodLoss(): void;
}

/** Stays on screen, so that the emergency actions never scroll away. */
export function LaborHeader({
  birth,
  subtitle,
  banner,
  canChart,
  onBloodLoss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useLayoutClass() === 'compact';
  const transferSheet = useTransferSheet(birth);
  const { chart, labor } = birth;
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
    <Row gap="sm" wrap style={styles.buttons}>
      {actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'dangerFilled' : 'danger'} />
      ))}
    </Row>
  );
  return (
    <StackHeader
      title={getFullName(chart.client)}
      subtitle={subtitle}
      actions={canChart && !isCompact && buttons}
    >
      {banner}
      {canChart && isCompact && (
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
  buttons: { flexShrink: 1 },
  line: { paddingBottom: SPACING.sm },
});
