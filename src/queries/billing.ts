import type { UseQueryResult } from '@tanstack/react-query';
import { useRegionalSettings } from '../contexts/RegionalContext';
import type { BillingAccount, BillingSetup } from '../domain/billing/types';
import { useToday } from '../hooks/useNow';
import {
  countClaimsByStatus,
  readAgedBalances,
  readBillingAccount,
  readBillingSetup,
  readClaimList,
  readUnbilledServices,
  type AgedBalance,
  type ClaimListEntry,
  type UnbilledClient,
} from '../services/database/billingQueries';
import { OUTBOX_TOPIC } from '../services/database/outbox';
import { CHART_COLLECTIONS } from '../services/database/recordQueries';
import { useLocalQuery } from './useLocalQuery';

const SETUP_TOPICS = ['billingProfiles', 'billingProviders', 'payers', 'fees', 'users'];

export function useBillingSetup(): UseQueryResult<BillingSetup> {
  return useLocalQuery({ key: ['billingSetup'], topics: SETUP_TOPICS, read: readBillingSetup });
}

export function useBillingAccount(clientId: string): UseQueryResult<BillingAccount | null> {
  return useLocalQuery({
    key: ['billingAccount', clientId],
    topics: [...CHART_COLLECTIONS, OUTBOX_TOPIC],
    read: database => readBillingAccount(database, clientId),
  });
}

export function useUnbilledClients(isPaused: boolean): UseQueryResult<UnbilledClient[]> {
  return useLocalQuery({
    key: ['unbilledClients'],
    topics: ['clients', 'visits', 'labors', 'newborns', 'charges', 'addenda'],
    read: readUnbilledServices,
    isPaused,
  });
}

export function useAgedBalances(isPaused: boolean): UseQueryResult<AgedBalance[]> {
  const today = useToday();
  const { timezone } = useRegionalSettings();
  return useLocalQuery({
    key: ['agedBalances', today, timezone],
    topics: ['clients', 'charges', 'payments'],
    read: database => readAgedBalances(database, today, timezone),
    isPaused,
  });
}

export function useClaimList(status: string, limit: number): UseQueryResult<ClaimListEntry[]> {
  return useLocalQuery({
    key: ['claimList', status, limit],
    topics: ['claims', 'charges', 'clients', OUTBOX_TOPIC],
    read: database => readClaimList(database, status, limit),
    keepsPreviousData: true,
  });
}

export function useClaimCounts(): Record<string, number | undefined> {
  const query = useLocalQuery({
    key: ['claimCounts'],
    topics: ['claims'],
    read: countClaimsByStatus,
  });
  return query.data ?? {};
}
