import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../common/Icon';
import { AmountRow } from './AmountRow';

export function SelectableAmountRow(
  props: ComponentProps<typeof AmountRow> & { isChecked: boolean },
): ReactElement {
  const icon = (
    <Icon
      icon={props.isChecked ? SquareCheck : Square}
      color={props.isChecked ? 'primary' : 'textSecondary'}
      size={24}
    />
  );
  return <AmountRow {...props} leading={icon} />;
}
