import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { EntryLayout } from '../../components/Session/EntryLayout';
import type { Schemas } from '../../domain/records';
import { useAction } from '../../hooks/useAction';

interface Props {
  practices: Schemas['PracticeSummary'][];
  onChoose(practice: Schemas['PracticeSummary']): Promise<void>;
  links: ReactNode;
}

export function PracticeChoiceScreen({ practices, onChoose, links }: Props): ReactElement {
  const { t } = useTranslation();
  const choice = useAction(onChoose);
  return (
    <EntryLayout title={t('signIn.choosePractice')} links={links}>
      <DividedList>
        {practices.map(practice => (
          <ListRow
            key={practice.id}
            leading={<Avatar name={practice.name} />}
            title={practice.name}
            subtitle={practice.roles.map(role => t(`user.fields.rolesOptions.${role}`)).join(', ')}
            onPress={() => choice.run(practice)}
          />
        ))}
      </DividedList>
    </EntryLayout>
  );
}
