import { useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { BandHeader, DetailHeader } from '../../components/common/Headers';
import { Column, Row, VerticalDivider } from '../../components/common/Layout';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { Slot } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useToday } from '../../hooks/useNow';
import { useClientStatistics } from '../../queries/clients';
import { ROUTES, useAppNavigation, type TabParamList } from '../../routes/types';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { ClientRecordView } from '../ClientRecord/ClientRecordView';
import { ClientList } from './components/ClientList';

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRoute().params as TabParamList['Clients'];
  const [selectedClientId, setSelectedClientId] = useState(params?.selectedClientId);
  const isExpanded = useLayoutClass() === 'expanded';
  const formatter = useFormatter();
  const today = useToday();
  const statistics = useClientStatistics(today);
  useEffect(() => setSelectedClientId(current => params?.selectedClientId ?? current), [params]);

  function addClient(): void {
    navigation.navigate(ROUTES.clientForm, {});
  }

  if (!statistics.data?.hasClients) {
    return (
      <Screen header={<BandHeader title={t('clients.title')} />}>
        <SyncStrip />
        <QueryState query={statistics}>
          {() => (
            <ScrollContent>
              <EmptyState icon={UserPlus} title={t('clients.empty')}>
                <Button label={t('clients.add')} icon={Plus} onPress={addClient} />
                <Slot name="emptyClientListActions" props={{}} />
              </EmptyState>
            </ScrollContent>
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <Row grow align="stretch" background="background">
      <Column grow={!isExpanded} style={isExpanded && styles.listPane}>
        <ClientList
          statistics={statistics.data}
          selectedClientId={isExpanded ? selectedClientId : undefined}
          onAdd={addClient}
          onSelect={clientId =>
            isExpanded
              ? setSelectedClientId(clientId)
              : navigation.navigate(ROUTES.clientRecord, { clientId })
          }
        />
      </Column>
      {isExpanded && (
        <>
          <VerticalDivider />
          <Column grow>
            {selectedClientId ? (
              <ClientRecordView clientId={selectedClientId} hasBackButton={false} />
            ) : (
              <Screen
                header={
                  <DetailHeader title={t('clients.today')} subtitle={formatter.formatDate(today)} />
                }
              >
                <ScrollContent>
                  <Slot name="clientListOverview" props={{}} />
                  <EmptyState
                    icon={Users}
                    title={t('clients.selectTitle')}
                    message={t('clients.selectMessage')}
                  />
                </ScrollContent>
              </Screen>
            )}
          </Column>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ listPane: { width: 340 } });
