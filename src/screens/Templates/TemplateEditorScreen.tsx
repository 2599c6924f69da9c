import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { QueryState } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { FormSections } from '../../components/Form/FormSections';
import { PageViewport, type PageViewportHandle } from '../../components/Pdf/PageViewport';
import { useTemplatePdf, type LoadedTemplate } from '../../components/Pdf/useTemplatePdf';
import { MissingRecord } from '../../components/Record/MissingRecord';
import { StackHeader } from '../../components/Shell/StackHeader';
import { getBoxLabel } from '../../components/Signing/describeBox';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { TEMPLATE_SETTINGS_FIELDS } from '../../domain/collections/paperwork';
import { MAX_TEMPLATE_BOXES, createBox, type BoxType } from '../../domain/paperwork/boxes';
import type { DocumentTemplate } from '../../domain/paperwork/outstanding';
import { useRecord } from '../../queries/records';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { SIZE } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { AddBoxButtons, BoxInspector } from './components/BoxInspector';
import { EditableBox } from './components/EditableBox';
import { TemplatePreview } from './components/TemplatePreview';
import { useTemplateEditor } from './useTemplateEditor';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useRecord('documentTemplates', route.params.templateId);
  // A pull never changes the template under an open editor.
  const [template, setTemplate] = useState<DocumentTemplate | null>(null);
  if (!template && query.data && !query.isFetching) {
    setTemplate(query.data);
  }
  return template ? (
    <Editor template={template} />
  ) : (
    <Screen header={<StackHeader title={t('template.name')} />}>
      <QueryState query={query}>{record => !record && <MissingRecord />}</QueryState>
    </Screen>
  );
}

function Editor({ template }: { template: DocumentTemplate }): ReactElement {
  const { t } = useTranslation();
  const { readFile } = useWorkspace();
  const layoutClass = useLayoutClass();
  // A phone on its side has no height to spare, so everything but the page goes in the panel.
  const isSideways = useIsShortWindow() && layoutClass !== 'compact';
  const hasPanel = layoutClass === 'expanded' || isSideways;
  const query = useTemplatePdf(template.id, () => readFile(template.fileId));
  const viewport = useRef<PageViewportHandle>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<'settings' | 'box' | null>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const editor = useTemplateEditor(template, () => setSheet('settings'));
  const { boxes, saving } = editor;
  const pageBoxes = boxes.filter(box => box.page === pageIndex);
  const selected = pageBoxes.find(box => box.id === selectedId);

  if (isPreviewing && query.data) {
    return (
      <TemplatePreview
        template={{ ...template, name: editor.name, fields: boxes }}
        loaded={query.data}
        onClose={() => setIsPreviewing(false)}
      />
    );
  }

  function renderTools({ pdf }: LoadedTemplate): ReactElement {
    function addBox(type: BoxType): void {
      const center = viewport.current?.getVisibleCenter() ?? { x: 0.5, y: 0.5 };
      const box = createBox({ type, page: pageIndex, center }, pdf.pageSizes[pageIndex], boxes);
      editor.putBox(box);
      setSelectedId(box.id);
    }
    return <AddBoxButtons isDisabled={boxes.length >= MAX_TEMPLATE_BOXES} onAdd={addBox} />;
  }

  function renderPage(loaded: LoadedTemplate): ReactElement {
    const { pdf } = loaded;
    return (
      <>
        {!isSideways && renderTools(loaded)}
        <PageViewport
          ref={viewport}
          pdf={pdf}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          grow
        >
          {displaySize =>
            pageBoxes.map(box => (
              <EditableBox
                key={box.id}
                box={box}
                pageSize={pdf.pageSizes[pageIndex]}
                displaySize={displaySize}
                isSelected={box === selected}
                onSelect={() => setSelectedId(box.id)}
                onChange={editor.putBox}
              />
            ))
          }
        </PageViewport>
      </>
    );
  }

  const hint = (
    <Text variant="label" color="textSecondary" grow>
      {t(pageBoxes.length === 0 ? 'template.addHint' : 'template.selectHint')}
    </Text>
  );
  const deleteBoxButton = selected && (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('template.deleteBox')}
      onPress={() => editor.removeBox(selected.id)}
    />
  );
  const settings = (
    <>
      <FormSections form={editor.form} sections={[{ fields: TEMPLATE_SETTINGS_FIELDS }]} isPlain />
      <Button label={t('template.delete')} variant="dangerText" onPress={editor.deletion.run} />
    </>
  );
  const header = (
    <StackHeader
      title={editor.name}
      actions={
        <>
          <IconButton
            icon={Eye}
            label={t('template.preview')}
            onPress={() => setIsPreviewing(true)}
          />
          {!hasPanel && (
            <IconButton
              icon={Settings}
              label={t('template.settings')}
              onPress={() => setSheet('settings')}
            />
          )}
        </>
      }
    />
  );
  const footer = (
    <>
      <Button
        label={t('common.save')}
        variant={template.active ? 'primary' : 'secondary'}
        onPress={() => saving.run({ activates: false })}
        grow
      />
      {!template.active && (
        <Button
          label={t('template.activate')}
          onPress={() => saving.run({ activates: true })}
          grow
        />
      )}
    </>
  );
  const closeSheet = (): void => setSheet(null);
  const doneButton = <Button label={t('common.done')} onPress={closeSheet} />;

  return (
    <Screen header={header} footer={footer}>
      <Row grow align="stretch">
        <Column grow gap="sm" padding={hasPanel ? 'lg' : 'sm'} style={hasPanel && styles.pagePane}>
          <QueryState query={query}>{renderPage}</QueryState>
          {!hasPanel && (
            <Row paddingX="sm" style={styles.selectionBar}>
              {selected ? (
                <>
                  <Text variant="labelMedium" numberOfLines={2} grow>
                    {joinParts(
                      getBoxLabel(t, selected),
                      t(selected.required ? 'template.required' : 'signing.optional'),
                    )}
                  </Text>
                  <IconButton
                    icon={Pencil}
                    label={t('template.editBox')}
                    onPress={() => setSheet('box')}
                  />
                  {deleteBoxButton}
                </>
              ) : (
                hint
              )}
            </Row>
          )}
        </Column>
        {hasPanel && (
          <Column style={isSideways ? styles.narrowPanel : styles.panel}>
            <ScrollContent>
              {isSideways && query.data && renderTools(query.data)}
              <Card
                title={t(selected ? `template.boxTitles.${selected.type}` : 'template.boxes')}
                action={deleteBoxButton}
              >
                {selected ? <BoxInspector box={selected} onChange={editor.putBox} /> : hint}
              </Card>
              <Card title={t('template.settings')}>{settings}</Card>
            </ScrollContent>
          </Column>
        )}
      </Row>
      {!hasPanel && sheet === 'settings' && (
        <Sheet title={t('template.settings')} onClose={closeSheet} footer={doneButton}>
          {settings}
        </Sheet>
      )}
      {!hasPanel && sheet === 'box' && selected && (
        <Sheet
          title={t(`template.boxTitles.${selected.type}`)}
          onClose={closeSheet}
          footer={doneButton}
        >
          <BoxInspector box={selected} onChange={editor.putBox} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pagePane: { paddingRight: 0 },
  panel: { width: 400 },
  narrowPanel: { width: 330 },
  selectionBar: { minHeight: SIZE.minTarget },
});
