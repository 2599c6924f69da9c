import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequiredContext } from '../contexts/createRequiredContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { getCollection } from '../domain/collections/registry';
import type { CollectionName, Practice, RecordOf, Role } from '../domain/records';
import { hasAnyRole } from '../domain/roles';
import { useRecord } from './records';

interface Membership {
  practice: Practice;
  user: RecordOf<'users'>;
}

export const [MembershipContext, useMembership] =
  createRequiredContext<Membership>('MembershipContext');

export function usePractice(): Practice {
  return useMembership().practice;
}

export function useRoles(): readonly Role[] {
  return useMembership().user.roles;
}

export function useHasRole(allowedRoles: readonly Role[]): boolean {
  return hasAnyRole(useRoles(), allowedRoles);
}

export function useCanWrite(collection: CollectionName): boolean {
  return useHasRole(getCollection(collection).writerRoles);
}

export function useUserName(userId: string | null | undefined): string {
  const { t } = useTranslation();
  const user = useRecord('users', userId).data;
  if (!userId) {
    return t('user.system');
  }
  return user === null ? t('user.unknown') : (user?.name ?? '');
}

export function useDeviceLabel(deviceId: string | null | undefined): string | undefined {
  return useRecord('devices', deviceId).data?.label;
}

/** Undefined until the first pull has delivered the practice and the user. */
export function useLoadedMembership(): Membership | undefined {
  const { profile } = useWorkspace();
  const practice = useRecord('practices', profile.practiceId).data;
  const user = useRecord('users', profile.userId).data;
  return useMemo(() => (practice && user ? { practice, user } : undefined), [practice, user]);
}
