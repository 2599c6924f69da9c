import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import type { Field } from '../../domain/fields/definition';
import { ADMIN_ROLES } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { useConnection } from '../../queries/gateways';
import { useHasRole } from '../../queries/practice';
import { describeError } from '../../services/formatting/errors';
import { useAppSelector } from '../../shared/redux/store';
import { selectIsOffline } from '../../shared/redux/syncSlice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EditButton } from '../common/EditButton';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { LoadingState } from '../common/States';
import { Text } from '../common/Text';
import { FieldValues } from '../Form/FieldValues';
import { ConnectionStatusNotice } from './ConnectionStatusNotice';

interface SheetProps<Options> {
  /** Null for a new connection. */
  options: Options | null;
  onSave(settings: Options): Promise<void>;
  onClose(): void;
}

interface Props<Options> {
  path: string;
  title: string;
  /** What the connection is for. */
  description: string;
  /** The options to display. */
  fields: readonly Field[];
  renderSheet(props: SheetProps<Options>): ReactElement;
}

/** Shows, edits, tests and removes a connection. Only an admin sees it. */
export function ConnectionCard<Options extends object>(props: Props<Options>): ReactElement | null {
  return useHasRole(ADMIN_ROLES) ? <AdminCard {...props} /> : null;
}

function AdminCard<Options extends object>({
  path,
  title,
  description,
  fields,
  renderSheet,
}: Props<Options>): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const { query, save, check, remove } = useConnection<Options>(path);
  const [isEditing, setIsEditing] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const options = query.data?.options ?? null;
  const checking = useAction(check);
  const removal = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('gateway.removeTitle'),
      message: t('gateway.removeMessage'),
      confirmLabel: t('gateway.remove'),
      isDestructive: true,
    });
    return isConfirmed && remove();
  });
  const editButton = (
    <EditButton label={t('gateway.edit', { title })} onPress={() => setIsEditing(true)} />
  );

  return (
    <Card title={title} action={options && editButton}>
      <Text color="textSecondary">{description}</Text>
      {query.isPending && <LoadingState />}
      {query.isError && (
        <Notice
          tone="warning"
          message={isOffline ? t('gateway.offline') : describeError(t, query.error)}
          action={<Button label={t('common.retry')} variant="text" onPress={query.refetch} />}
        />
      )}
      {options && <FieldValues fields={fields} record={options} />}
      {query.data && <ConnectionStatusNotice {...query.data} />}
      {options ? (
        <Row gap="sm" wrap>
          <Button
            label={t('gateway.test')}
            variant="secondary"
            onPress={checking.run}
            isBusy={checking.isRunning}
          />
          <Button label={t('gateway.remove')} variant="dangerText" onPress={removal.run} />
        </Row>
      ) : (
        query.data && (
          <Row>
            <Button
              label={t('gateway.setUp')}
              accessibilityLabel={t('gateway.setUpNamed', { title })}
              variant="secondary"
              onPress={() => setIsEditing(true)}
            />
          </Row>
        )
      )}
      {isEditing &&
        renderSheet({
          options,
          async onSave(settings) {
            await save(settings);
            setIsEditing(false);
            checking.run();
          },
          onClose: () => setIsEditing(false),
        })}
    </Card>
  );
}
