import { useAreas, type NavigationItem } from '../../contexts/AreasContext';
import { STAFF_ROLES, hasAnyRole } from '../../domain/roles';
import { useMembership } from '../../queries/practice';

/** The top-level destinations that the user's roles allow. */
export function useNavigationItems(): NavigationItem[] {
  const { roles } = useMembership().user;
  return useAreas()
    .flatMap(area => area.navigationItems ?? [])
    .filter(item => hasAnyRole(roles, item.roles ?? STAFF_ROLES));
}
