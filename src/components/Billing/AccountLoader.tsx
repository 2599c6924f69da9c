import type { ReactElement, ReactNode } from 'react';
import type { BillingAccount } from '../../domain/billing/types';
import { useBillingAccount } from '../../queries/billing';
import { Screen } from '../common/Screen';
import { QueryState } from '../common/States';
import { MissingRecord } from '../Record/MissingRecord';
import { StackHeader } from '../Shell/StackHeader';

interface Props {
  clientId: string;
  /** Makes the loading, error and missing states a whole screen with this title. */
  screenTitle?: string;
  hasBackButton?: boolean;
  /** Returns nothing when the record that it shows is missing. */
  children(account: BillingAccount): ReactNode;
}

export function AccountLoader({
  clientId,
  screenTitle,
  hasBackButton,
  children,
}: Props): ReactElement {
  const query = useBillingAccount(clientId);
  const content = query.data && children(query.data);
  if (content) {
    return <>{content}</>;
  }
  const state = <QueryState query={query}>{() => <MissingRecord />}</QueryState>;
  return screenTitle ? (
    <Screen header={<StackHeader title={screenTitle} hasBackButton={hasBackButton} />}>
      {state}
    </Screen>
  ) : (
    state
  );
}
