import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useFormatter } from '../../contexts/RegionalContext';
import type { ColorName } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  title: string;
  subtitle?: string;
  cents?: number | null;
  color?: ColorName;
  isVoided?: boolean;
  /** Goes below the amount, such as a status chip. */
  status?: ReactNode;
  leading?: ReactNode;
  /** Makes the row a check box. */
  isChecked?: boolean;
  onPress?(): void;
}

/** A list row with an amount of money at its end. */
export function AmountRow(props: Props): ReactElement {
  const { title, subtitle, cents, color, isVoided, status, leading, isChecked, onPress } = props;
  const formatter = useFormatter();
  const isCheckbox = isChecked !== undefined;
  const content = (
    <Row gap="sm" paddingY="sm">
      {leading}
      <Row grow gap="sm" wrap justify="flex-end">
        <Column basis={120}>
          <Text variant="button" color={isVoided ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Column align="flex-end">
          {cents != null && (
            <Text
              variant="bodyStrong"
              color={isVoided ? 'textSecondary' : color}
              isStruckThrough={isVoided}
            >
              {formatter.formatMoney(cents)}
            </Text>
          )}
          {status}
        </Column>
      </Row>
      {onPress && !isCheckbox && <Icon icon={ChevronRight} color="textSecondary" size={20} />}
    </Row>
  );
  return onPress ? (
    <Touchable role={isCheckbox ? 'checkbox' : 'button'} aria-checked={isChecked} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
