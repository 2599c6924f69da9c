import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Icon, type IconComponent } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `trailing` moves below a title that would be narrower than this. */
const TITLE_WIDTH = 100;

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const content = (
    <Row gap="md" paddingY="md">
      {icon ? <Icon icon={icon} /> : leading}
      <Row grow gap="sm" wrap>
        <Column basis={TITLE_WIDTH}>
          <Text variant="button">{title}</Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {onPress && <Icon icon={ChevronRight} color="textSecondary" size={20} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** Separates its children with dividers. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key ?? index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Column>
  );
}
