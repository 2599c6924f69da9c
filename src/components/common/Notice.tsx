import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, type Tone } from '../../styles/theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = { primary: Info, danger: CircleAlert, warning: TriangleAlert, success: CircleCheck };

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ReactNode;
  /** Spans the screen's width, without rounded corners. */
  isStrip?: boolean;
}

export function Notice({
  message,
  tone = 'primary',
  icon = ICONS[tone],
  action,
  isStrip,
}: Props): ReactElement {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      background={`${tone}Subtle`}
      gap="sm"
      paddingX={isStrip ? 'lg' : 'md'}
      paddingY={isStrip || action ? 'xs' : 'md'}
      style={!isStrip && styles.rounded}
    >
      <Icon icon={icon} color={tone} size={18} />
      <Text variant="labelMedium" color={tone} grow>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ rounded: { borderRadius: RADIUS.control } });
