import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from '../../../components/common/Layout';

const CELL_WIDTH = 124;

/** Buttons of equal width, in as many columns as fit. */
export function ButtonGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" wrap align="stretch">
      {Children.toArray(children).map(child => (
        <Column key={(child as ReactElement).key} basis={CELL_WIDTH}>
          {child}
        </Column>
      ))}
    </Row>
  );
}
