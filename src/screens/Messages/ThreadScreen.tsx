import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Button, IconButton } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/Shell/StackHeader';
import { getFullName } from '../../domain/names';
import { ROUTES, useAppNavigation, type ScreenProps } from '../../routes/types';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { MessagesTab } from './MessagesTab';

export function ThreadScreen({ route }: ScreenProps<'MessageThread'>): ReactElement {
  return <ThreadView clientId={route.params.clientId} hasBackButton />;
}

interface Props {
  clientId: string;
  hasBackButton: boolean;
}

/** A thread under the client's safety banner, as a screen or as the pane beside the inbox. */
export function ThreadView({ clientId, hasBackButton }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const RecordButton = useLayoutClass() === 'compact' ? IconButton : Button;
  const recordButton = (
    <RecordButton
      label={t('messaging.openRecord')}
      icon={FolderOpen}
      variant="secondary"
      onPress={() => navigation.navigate(ROUTES.clientRecord, { clientId })}
    />
  );
  return (
    <ChartLoader clientId={clientId} hasBackButton={hasBackButton}>
      {chart => {
        const header = (
          <StackHeader
            title={getFullName(chart.client)}
            subtitle={chart.client.phone ?? undefined}
            hasBackButton={hasBackButton}
            actions={recordButton}
          >
            <SafetyBanner chart={chart} />
          </StackHeader>
        );
        return (
          <Screen header={header}>
            <MessagesTab chart={chart} />
          </Screen>
        );
      }}
    </ChartLoader>
  );
}
