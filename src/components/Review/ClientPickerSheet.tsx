import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { getFullName } from '../../domain/names';
import type { Client } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { useClientList } from '../../queries/clients';
import { useRecord } from '../../queries/records';
import { joinParts, type Formatter } from '../../services/formatting/formatter';
import { Avatar } from '../common/Avatar';
import { Column } from '../common/Layout';
import { DividedList, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { QueryState } from '../common/States';
import { Text } from '../common/Text';
import { TextBox } from '../common/TextBox';

const RESULT_LIMIT = 20;

interface Props {
  title: string;
  suggestedClientIds?: readonly string[] | null;
  /** Omits the question "File under …?", for a choice that files nothing. */
  skipsConfirmation?: boolean;
  /** The sheet closes when it has finished, and shows its failure. */
  onPick(client: Client): Promise<unknown> | void;
  onClose(): void;
}

function describeClient(formatter: Formatter, client: Client): string {
  return joinParts(
    client.dob && formatter.t('client.born', { date: formatter.formatDate(client.dob) }),
    client.email,
  );
}

export function ClientPickerSheet({
  title,
  suggestedClientIds,
  skipsConfirmation,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showAlert = useShowAlert();
  const [query, setQuery] = useState('');
  const list = useClientList({ query, filter: 'all', today: useToday(), limit: RESULT_LIMIT });
  const suggestedIds = query === '' ? (suggestedClientIds ?? []) : [];
  const pick = useAction(async (client: Client) => {
    const isConfirmed =
      skipsConfirmation ||
      (await showAlert({
        title: t('review.confirmTitle', { name: getFullName(client) }),
        message: describeClient(formatter, client) || undefined,
        confirmLabel: t('review.confirm'),
      }));
    if (isConfirmed) {
      await onPick(client);
      onClose();
    }
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <TextBox
        label={t('review.findClient')}
        placeholder={t('clients.searchPlaceholder')}
        icon={Search}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      {suggestedIds.length > 0 && (
        <Column>
          <Text variant="labelStrong" color="textSecondary">
            {t('review.suggested')}
          </Text>
          {suggestedIds.map(id => (
            <SuggestedClientRow key={id} clientId={id} onPress={pick.run} />
          ))}
          <Text variant="labelStrong" color="textSecondary">
            {t('review.otherClients')}
          </Text>
        </Column>
      )}
      <QueryState query={list}>
        {entries =>
          entries.length === 0 ? (
            <Text color="textSecondary">{t('clients.noMatchMessage')}</Text>
          ) : (
            <DividedList>
              {entries
                .filter(({ client }) => !suggestedIds.includes(client.id))
                .map(({ client }) => (
                  <ClientRow key={client.id} client={client} onPress={pick.run} />
                ))}
            </DividedList>
          )
        }
      </QueryState>
    </Sheet>
  );
}

interface RowProps {
  onPress(client: Client): void;
}

function SuggestedClientRow({
  clientId,
  onPress,
}: RowProps & { clientId: string }): ReactElement | null {
  const client = useRecord('clients', clientId).data;
  return client ? <ClientRow client={client} onPress={onPress} /> : null;
}

function ClientRow({ client, onPress }: RowProps & { client: Client }): ReactElement {
  const name = getFullName(client);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeClient(useFormatter(), client)}
      onPress={() => onPress(client)}
    />
  );
}
