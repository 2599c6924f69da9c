import type { TFunction } from 'i18next';
import { defineFields } from '../../../domain/fields/definition';
import type { Role, Schemas } from '../../../domain/records';
import { STAFF_ROLES } from '../../../domain/roles';

export type StaffRole = Schemas['Invitation']['roles'][number];

export const INVITATION_FIELDS = defineFields('user.fields', {
  name: { type: 'name', isRequired: true, width: 'full' },
  email: { type: 'email', isRequired: true, width: 'full' },
  roles: { type: 'multiChoice', options: STAFF_ROLES, isRequired: true },
});
export const MEMBER_FIELDS = INVITATION_FIELDS.filter(field => field.path !== 'email');

export function listStaffRoles(roles: readonly Role[]): StaffRole[] {
  return STAFF_ROLES.filter(role => roles.includes(role)) as StaffRole[];
}

export function describeRoles(t: TFunction, roles: readonly Role[]): string {
  return listStaffRoles(roles)
    .map(role => t(`user.fields.rolesOptions.${role}`))
    .join(', ');
}
