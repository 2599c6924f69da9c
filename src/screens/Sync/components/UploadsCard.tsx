import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Column, Row } from '../../../components/common/Layout';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { getFullName } from '../../../domain/names';
import { useAction } from '../../../hooks/useAction';
import { useRecord } from '../../../queries/records';
import { discardUpload, retryUpload, type Upload } from '../../../services/database/fileRows';
import { describeErrorCode } from '../../../services/formatting/errors';
import { joinParts } from '../../../services/formatting/formatter';
import { RemainingCount } from './OutboxCards';

interface Props {
  uploads: Upload[];
  totalCount: number;
}

export function UploadsCard({ uploads, totalCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('sync.uploads')} gap="none">
      <DividedList>
        {uploads.map(upload => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </DividedList>
      <RemainingCount count={totalCount - uploads.length} />
    </Card>
  );
}

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showAlert = useShowAlert();
  const { database } = useWorkspace();
  const client = useRecord('clients', upload.clientId).data;
  const isFailed = upload.state === 'failed';
  const cause = upload.errorCode && describeErrorCode(t, upload.errorCode);
  const retry = useAction(() =>
    database.transact(transaction => retryUpload(transaction, upload.id)),
  );
  const discard = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('sync.discardUploadTitle'),
      message: t('sync.discardUploadMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.transact(transaction => discardUpload(transaction, upload.id));
    }
  });
  return (
    <Column>
      <ListRow
        icon={FileUp}
        title={upload.name}
        subtitle={joinParts(
          client && getFullName(client),
          formatter.formatDateTime(upload.storedAt),
        )}
        trailing={
          <Chip
            label={t(isFailed ? 'sync.failed' : 'sync.pending')}
            tone={isFailed ? 'danger' : 'warning'}
          />
        }
      />
      {cause ? (
        <Notice
          tone={isFailed ? 'danger' : 'warning'}
          message={isFailed ? cause : t('sync.uploadRetries', { cause })}
        />
      ) : null}
      {isFailed && (
        <Row gap="sm" paddingY="md" wrap>
          <Button label={t('common.retry')} onPress={retry.run} />
          <Button label={t('common.discard')} variant="dangerText" onPress={discard.run} />
        </Row>
      )}
    </Column>
  );
}
