import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { MAX_BAR_FONT_SCALE } from '../../styles/fontScale';
import { RADIUS, type Tone } from '../../styles/theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = { primary: Info, danger: CircleAlert, warning: TriangleAlert, success: CircleCheck };

/** The action moves below a message that would be narrower than this. */
const MESSAGE_WIDTH = 160;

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
  const { colors } = useTheme();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      background={`${tone}Subtle`}
      justify="flex-end"
      wrap
      paddingX={isStrip ? 'lg' : 'md'}
      paddingY={isStrip || action ? 'xs' : 'md'}
      style={!isStrip && [styles.card, { borderLeftColor: colors[tone] }]}
    >
      <Row gap="sm" basis={MESSAGE_WIDTH} paddingY={action ? 'xs' : undefined}>
        <Icon icon={icon} color={tone} size={18} />
        <Text
          variant="labelMedium"
          color={tone}
          maxFontSizeMultiplier={isStrip ? MAX_BAR_FONT_SCALE : undefined}
          grow
        >
          {message}
        </Text>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.control, borderLeftWidth: 4 } });
