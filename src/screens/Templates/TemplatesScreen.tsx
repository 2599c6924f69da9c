import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Column, Row, VerticalDivider } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { SyncStateChip } from '../../components/Record/RecordStatus';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { PDF_TYPE, buildNewFile } from '../../domain/files';
import type { DocumentTemplate } from '../../domain/paperwork/outstanding';
import { buildNewTemplate, buildReordering } from '../../domain/paperwork/templates';
import { useAction } from '../../hooks/useAction';
import { useTemplates } from '../../queries/paperwork';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { SIZE } from '../../styles/theme';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filePicker } = useServices();
  const workspace = useWorkspace();
  const query = useTemplates();
  const templates = query.data ?? [];

  const importing = useAction(async () => {
    const picked = await filePicker.pickDocument(['pdf']);
    if (!picked) {
      return;
    }
    const { importTemplate } = await import('../../services/pdf/importTemplate');
    const { bytes, pageCount } = await importTemplate(workspace.api, picked.bytes);
    const file = buildNewFile({ name: picked.name, contentType: PDF_TYPE, bytes }, null);
    const creation = buildNewTemplate(file, pageCount, templates);
    await workspace.writeWithFiles([file], [creation]);
    navigation.navigate(ROUTES.templateEditor, { templateId: creation.recordId });
  });
  const reordering = useAction((fromIndex: number, toIndex: number) =>
    workspace.write(buildReordering(templates, fromIndex, toIndex)),
  );

  const footer = (
    <Button
      label={t('template.import')}
      icon={FileUp}
      isBusy={importing.isRunning}
      onPress={importing.run}
      grow
    />
  );
  return (
    <Screen header={<StackHeader title={t('templates.title')} />} footer={footer}>
      <QueryState query={query}>
        {() => (
          <ScrollContent maxWidth={SIZE.formWidth}>
            {templates.length === 0 ? (
              <EmptyState
                icon={FilePen}
                title={t('template.emptyTitle')}
                message={t('template.emptyMessage')}
              />
            ) : (
              <Text color="textSecondary">{t('template.orderHint')}</Text>
            )}
            {templates.map((template, index) => (
              <TemplateCard
                key={template.id}
                template={template}
                onMoveUp={index > 0 ? () => reordering.run(index, index - 1) : undefined}
                onMoveDown={
                  index < templates.length - 1 ? () => reordering.run(index, index + 1) : undefined
                }
              />
            ))}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

interface CardProps {
  template: DocumentTemplate;
  onMoveUp?(): void;
  onMoveDown?(): void;
}

function TemplateCard({ template, onMoveUp, onMoveDown }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name, purpose, active } = template;
  const audience = template.clientTypes.map(type => t(`client.fields.typeOptions.${type}`));
  return (
    <Card paddingY="xs" paddingX="md">
      <Row gap="sm" align="stretch">
        <Column grow justify="center">
          <ListRow
            title={name}
            subtitle={joinParts(
              t(`template.fields.purposeOptions.${purpose}`),
              purpose === 'intake' && audience.join(', '),
              t('template.pageCount', { count: template.pageCount }),
            )}
            trailing={
              <Column gap="xs">
                <Chip
                  label={t(active ? 'template.fields.active' : 'template.inactive')}
                  tone={active ? 'success' : 'warning'}
                />
                <SyncStateChip syncState={template.syncState} />
              </Column>
            }
            onPress={() => navigation.navigate(ROUTES.templateEditor, { templateId: id })}
          />
        </Column>
        {(onMoveUp || onMoveDown) && (
          <>
            <VerticalDivider />
            <Column justify="center">
              {onMoveUp && (
                <IconButton
                  icon={ArrowUp}
                  label={t('template.moveUp', { name })}
                  onPress={onMoveUp}
                />
              )}
              {onMoveDown && (
                <IconButton
                  icon={ArrowDown}
                  label={t('template.moveDown', { name })}
                  onPress={onMoveDown}
                />
              )}
            </Column>
          </>
        )}
      </Row>
    </Card>
  );
}
