import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import type { Chart } from '../../../domain/chart';
import {
  buildDocumentRequest,
  findHealthHistory,
  isHistoryDue,
} from '../../../domain/paperwork/chartIntake';
import {
  listOutstandingDocuments,
  type DocumentTemplate,
} from '../../../domain/paperwork/outstanding';
import { useAction } from '../../../hooks/useAction';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { HandOverButton } from '../../Kiosk/handOver';
import { OutstandingSheet } from './OutstandingSheet';

interface Props {
  chart: Chart;
  templates: DocumentTemplate[];
}

export function OutstandingCard({ chart, templates }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const canEditTemplates = useCanWrite('documentTemplates');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);
  const outstanding = listOutstandingDocuments(chart, templates);
  const selected = outstanding.find(({ template }) => template.id === selectedId);
  const activeTemplates = templates.filter(template => template.active);
  const requestable = activeTemplates.filter(
    ({ id }) => !outstanding.some(({ template }) => template.id === id),
  );
  const history = findHealthHistory(chart);
  const needsHistory = isHistoryDue(chart);
  const request = useAction(async (templateId: string) => {
    await workspace.write([buildDocumentRequest(chart, templateId)]);
    setIsRequesting(false);
  });

  return (
    <Card title={t('documents.outstanding')} gap="xs">
      {!needsHistory && outstanding.length === 0 && (
        <Text color="textSecondary">{t('documents.noneOutstanding')}</Text>
      )}
      <DividedList>
        {needsHistory && (
          <ListRow
            icon={ClipboardList}
            title={t('history.name')}
            subtitle={t(
              history?.completedAt || history?.reviewedAt
                ? 'documents.historyReview'
                : 'documents.historyOpen',
            )}
          />
        )}
        {outstanding.map(item => (
          <ListRow
            key={item.template.id}
            icon={FilePen}
            title={item.template.name}
            subtitle={t(item.request ? 'documents.requested' : 'documents.notSigned')}
            onPress={() => setSelectedId(item.template.id)}
          />
        ))}
      </DividedList>
      {activeTemplates.length === 0 && (
        <Text color="textSecondary">{t('documents.noTemplates')}</Text>
      )}
      <Row gap="sm" paddingY="xs" wrap>
        <HandOverButton chart={chart} />
        {requestable.length > 0 && (
          <Button
            label={t('documents.request')}
            icon={Plus}
            variant="secondary"
            onPress={() => setIsRequesting(true)}
            grow
          />
        )}
        {activeTemplates.length === 0 && canEditTemplates && (
          <Button
            label={t('documents.setUpTemplates')}
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.templates)}
            grow
          />
        )}
      </Row>
      {selected && (
        <OutstandingSheet
          chart={chart}
          outstanding={selected}
          onClose={() => setSelectedId(null)}
        />
      )}
      {isRequesting && (
        <Sheet title={t('documents.request')} onClose={() => setIsRequesting(false)}>
          <DividedList>
            {requestable.map(({ id, name, purpose }) => (
              <ListRow
                key={id}
                icon={FilePen}
                title={name}
                subtitle={t(`template.fields.purposeOptions.${purpose}`)}
                onPress={() => request.run(id)}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </Card>
  );
}
