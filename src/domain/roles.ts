import type { Role } from './records';

export const PROVIDER_ROLES: readonly Role[] = ['provider'];
export const CLINICAL_ROLES: readonly Role[] = ['provider', 'assistant'];
export const ADMIN_ROLES: readonly Role[] = ['admin'];
export const STAFF_ROLES: readonly Role[] = [...CLINICAL_ROLES, 'admin'];

export function hasAnyRole(roles: readonly Role[], allowedRoles: readonly Role[]): boolean {
  return roles.some(role => allowedRoles.includes(role));
}
