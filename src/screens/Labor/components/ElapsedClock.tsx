import type { ComponentProps, ReactElement } from 'react';
import { Text } from '../../../components/common/Text';
import type { Instant } from '../../../domain/dates';
import { useNow } from '../../../hooks/useNow';
import { formatElapsed } from '../../../services/formatting/labor';

const TICK_MS = 500;

/** Minutes and seconds since `since`. Only this component renders on a tick. */
export function ElapsedClock({
  since,
  ...textProps
}: { since: Instant } & ComponentProps<typeof Text>): ReactElement {
  return (
    <Text role="timer" {...textProps}>
      {formatElapsed(since, useNow(TICK_MS))}
    </Text>
  );
}
