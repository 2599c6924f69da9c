import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { StackHeader } from '../../components/Shell/StackHeader';
import type { RecordOf } from '../../domain/records';
import { ADMIN_ROLES } from '../../domain/roles';
import { useHasRole, useMembership } from '../../queries/practice';
import { useRecords } from '../../queries/records';
import type { Invitation } from '../../services/api/staff';
import { useAppSelector } from '../../shared/redux/store';
import { selectIsOffline } from '../../shared/redux/syncSlice';
import { SIZE } from '../../styles/theme';
import { InvitationsCard } from './components/InvitationsCard';
import { describeRoles } from './components/staffFields';
import { InvitationSheet, MemberSheet } from './components/StaffSheets';

type User = RecordOf<'users'>;

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const isOffline = useAppSelector(selectIsOffline);
  const canChange = isAdmin && !isOffline;
  const query = useRecords('users', { statuses: ['active', 'deactivated'] });
  const [selection, setSelection] = useState<{ user?: User; invitation?: Invitation } | null>(null);
  const selectUser = canChange ? (user: User) => setSelection({ user }) : undefined;
  const closeSheet = (): void => setSelection(null);
  return (
    <Screen
      header={<StackHeader title={t('staff.title')} />}
      footer={
        <Button
          label={t('staff.invite')}
          icon={UserPlus}
          onPress={() => setSelection({})}
          isDisabled={!canChange}
          grow
        />
      }
    >
      <QueryState query={query}>
        {users => (
          <ScrollContent maxWidth={SIZE.formWidth}>
            {!canChange && <Notice message={t(isAdmin ? 'staff.offline' : 'staff.adminsOnly')} />}
            {canChange && <InvitationsCard onSelect={invitation => setSelection({ invitation })} />}
            <MembersCard
              title={t('staff.active')}
              users={users.filter(user => !user.deactivatedAt)}
              onSelect={selectUser}
            />
            <MembersCard
              title={t('staff.deactivated')}
              users={users.filter(user => user.deactivatedAt)}
              onSelect={selectUser}
            />
          </ScrollContent>
        )}
      </QueryState>
      {selection &&
        (selection.user ? (
          <MemberSheet user={selection.user} onClose={closeSheet} />
        ) : (
          <InvitationSheet invitation={selection.invitation} onClose={closeSheet} />
        ))}
    </Screen>
  );
}

interface MembersProps {
  title: string;
  users: User[];
  onSelect?(user: User): void;
}

function MembersCard({ title, users, onSelect }: MembersProps): ReactElement | null {
  const { t } = useTranslation();
  const currentUserId = useMembership().user.id;
  if (users.length === 0) {
    return null;
  }
  return (
    <Card title={title} gap="none">
      <DividedList>
        {users.map(user => (
          <ListRow
            key={user.id}
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={`${describeRoles(t, user.roles)}\n${user.email}`}
            trailing={user.id === currentUserId && <Chip label={t('staff.you')} />}
            onPress={onSelect && (() => onSelect(user))}
          />
        ))}
      </DividedList>
    </Card>
  );
}
