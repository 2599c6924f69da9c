import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { useShowAlert } from '../../contexts/AlertContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import {
  CLIENT_CLINICAL_SECTION,
  CLIENT_STATUS_SECTION,
  DEMOGRAPHIC_SECTIONS,
} from '../../domain/collections/clients';
import { getFullName } from '../../domain/names';
import type { PathValues } from '../../domain/paths';
import type { Client } from '../../domain/records';
import { CLINICAL_ROLES } from '../../domain/roles';
import { useHasRole } from '../../queries/practice';
import { useRecord } from '../../queries/records';
import { ROUTES, useAppNavigation, type ScreenProps } from '../../routes/types';
import { findDuplicateClients } from '../../services/database/clientQueries';
import { joinParts } from '../../services/formatting/formatter';
import { useLayoutClass } from '../../styles/useLayoutClass';

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>): ReactElement {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const showAlert = useShowAlert();
  const { database } = useWorkspace();
  const client = useRecord('clients', clientId).data;
  const isExpanded = useLayoutClass() === 'expanded';
  const isClinician = useHasRole(CLINICAL_ROLES);
  const sections = [
    ...DEMOGRAPHIC_SECTIONS,
    ...(isClinician ? [CLIENT_CLINICAL_SECTION] : []),
    ...(clientId ? [CLIENT_STATUS_SECTION] : []),
  ];

  async function confirmNotDuplicate(values: PathValues, isNew: boolean): Promise<boolean> {
    const duplicates = isNew
      ? await findDuplicateClients(database, values as Pick<Client, 'lastName'>)
      : [];
    if (duplicates.length === 0) {
      return true;
    }
    const lines = duplicates.map(duplicate =>
      joinParts(
        getFullName(duplicate),
        duplicate.dob && t('client.born', { date: formatter.formatDate(duplicate.dob) }),
      ),
    );
    return showAlert({
      title: t('client.duplicateTitle'),
      message: [t('client.duplicateMessage'), ...lines].join('\n'),
      confirmLabel: t('client.addAnyway'),
    });
  }

  function openNewClient(newClientId: string): void {
    if (isExpanded) {
      navigation.popTo(ROUTES.tabs, {
        screen: ROUTES.clients,
        params: { selectedClientId: newClientId },
      });
    } else {
      navigation.replace(ROUTES.clientRecord, { clientId: newClientId });
    }
  }

  return (
    <RecordFormScreen
      collection="clients"
      recordId={clientId}
      defaults={clientId ? undefined : { type: 'prenatal' }}
      title={t(clientId ? 'client.editTitle' : 'client.newTitle')}
      subtitle={client ? getFullName(client) : undefined}
      sections={sections}
      saveLabel={t('client.save')}
      deleteLabel={t('client.delete')}
      confirmSave={confirmNotDuplicate}
      onSaved={clientId ? undefined : openNewClient}
      onDeleted={() => navigation.popToTop()}
    />
  );
}
