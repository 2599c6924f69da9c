import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isDisabled }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <Row gap="sm">
        <Icon
          icon={isChecked ? SquareCheck : Square}
          color={isChecked && !isDisabled ? 'primary' : 'textSecondary'}
          size={24}
        />
        <Text>{label}</Text>
      </Row>
    </Touchable>
  );
}
