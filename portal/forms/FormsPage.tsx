import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { DividedList, ListRow } from '../../src/components/common/ListRow';
import { ScrollContent } from '../../src/components/common/Screen';
import { EmptyState } from '../../src/components/common/States';
import { useFormatter } from '../../src/contexts/RegionalContext';
import { PDF_TYPE, buildFileName } from '../../src/domain/files';
import { useAction } from '../../src/hooks/useAction';
import type { ApiClient } from '../../src/services/api/client';
import { SIZE } from '../../src/styles/theme';
import { startBrowserDownload } from '../services/browserFiles';
import { downloadPdf, type Overview } from '../services/intakeApi';

interface Props {
  api: ApiClient;
  overview: Overview;
  onStart(options: { includesHistory: boolean }): void;
}

export function FormsPage({ api, overview, onStart }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isHistoryDue, historyStepIndex, templates } = overview.intake;
  const isStarted = historyStepIndex > 0 || !isHistoryDue;
  const download = useAction(async (id: string, name: string) =>
    startBrowserDownload({
      name: buildFileName(name, 'pdf'),
      contentType: PDF_TYPE,
      bytes: await downloadPdf(api, 'documents', id),
    }),
  );
  return (
    <ScrollContent maxWidth={SIZE.formWidth}>
      {isHistoryDue || templates.length > 0 ? (
        <Card title={t('portal.toDo')} gap="xs">
          <DividedList>
            {isHistoryDue && (
              <ListRow
                icon={ClipboardList}
                title={t('history.name')}
                subtitle={t(isStarted ? 'portal.historyStarted' : 'portal.historyHint')}
              />
            )}
            {templates.map(({ id, name }) => (
              <ListRow key={id} icon={FilePen} title={name} subtitle={t('portal.signHint')} />
            ))}
          </DividedList>
          <Button
            label={t(isStarted ? 'portal.continue' : 'portal.start')}
            onPress={() => onStart({ includesHistory: isHistoryDue })}
          />
        </Card>
      ) : (
        <Card padding="none">
          <EmptyState
            icon={CircleCheck}
            title={t('portal.doneTitle')}
            message={t('portal.doneMessage')}
          >
            <Button
              label={t('portal.reviewHistory')}
              variant="secondary"
              onPress={() => onStart({ includesHistory: true })}
            />
          </EmptyState>
        </Card>
      )}
      {overview.signedCopies.length > 0 && (
        <Card title={t('portal.signedCopies')} gap="none">
          <DividedList>
            {overview.signedCopies.map(({ id, name, completedAt }) => (
              <ListRow
                key={id}
                icon={FileCheck}
                title={name}
                subtitle={t('portal.signedOn', { date: formatter.formatDay(completedAt) })}
                trailing={
                  <IconButton
                    icon={Download}
                    label={t('portal.download', { name })}
                    onPress={() => download.run(id, name)}
                  />
                }
              />
            ))}
          </DividedList>
        </Card>
      )}
    </ScrollContent>
  );
}
