import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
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
import { useLayoutClass } from '../../styles/useLayoutClass';
import { DuplicateClientsSheet } from './components/DuplicateClientsSheet';

interface DuplicatePrompt {
  duplicates: Client[];
  resolve(isConfirmed: boolean): void;
}

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>): ReactElement {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [prompt, setPrompt] = useState<DuplicatePrompt | null>(null);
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
    Keyboard.dismiss();
    return new Promise(resolve => setPrompt({ duplicates, resolve }));
  }

  function closePrompt(isConfirmed: boolean): void {
    prompt?.resolve(isConfirmed);
    setPrompt(null);
  }

  /** The form stays below the chart, so nothing is lost if this is someone else. */
  function openDuplicate(duplicateId: string): void {
    closePrompt(false);
    navigation.push(ROUTES.clientRecord, { clientId: duplicateId });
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
      renderExtra={() =>
        prompt && (
          <DuplicateClientsSheet
            duplicates={prompt.duplicates}
            onOpenChart={openDuplicate}
            onAddAnyway={() => closePrompt(true)}
            onClose={() => closePrompt(false)}
          />
        )
      }
      onSaved={clientId ? undefined : openNewClient}
      onDeleted={() => navigation.popToTop()}
    />
  );
}
