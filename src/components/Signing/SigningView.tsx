import FileText from 'lucide-react-native/icons/file-text';
import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import type { BoxAnswer } from '../../domain/paperwork/answers';
import type { TemplateBox } from '../../domain/paperwork/boxes';
import type { Action } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import type { TemplatePdf } from '../../services/pdf/templatePdf';
import { useFontScale } from '../../styles/fontScale';
import { SIZE, SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Screen, ScrollContent } from '../common/Screen';
import { PageViewport } from '../Pdf/PageViewport';
import { FilledBox } from './FilledBox';
import { SigningFields, type SigningFieldsHandle } from './SigningFields';
import type { SigningForm } from './useSigningForm';
import { useSigningLayout } from './useSigningLayout';

const PANEL_WIDTH = 420;
/** Screen points for each point of the page, below which body text is hard to read. */
const MIN_READING_SCALE = 0.8;

interface Props {
  header: ReactNode;
  pdf: TemplatePdf;
  form: SigningForm;
  finish: Action<[]>;
  /** The buttons that leave the document unsigned. */
  leaveButtons: ReactNode;
}

/** The page and its fields: side by side, stacked, or on a phone one after the other. */
export function SigningView({ header, pdf, form, finish, leaveButtons }: Props): ReactElement {
  const { t } = useTranslation();
  const { layout, stackedPageHeight } = useSigningLayout();
  const fontScale = useFontScale();
  const [pageIndex, setPageIndex] = useState(0);
  // On a phone: set while the fields are showing in place of the page.
  const [fieldsStep, setFieldsStep] = useState<{ initialBoxId?: string } | null>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const fieldsRef = useRef<SigningFieldsHandle>(null);

  useBackButton(() => setFieldsStep(null), layout === 'stepped' && fieldsStep !== null);

  function changeAnswer(box: TemplateBox, answer: BoxAnswer): void {
    form.setAnswer(box, answer);
    // When stacked, a page of another size would move the controls below it.
    if (layout !== 'stacked') {
      setPageIndex(box.page);
    }
  }

  function activateBox(box: TemplateBox): void {
    if (box.type === 'check') {
      form.setAnswer(box, form.answers[box.id] !== true);
    } else if (layout === 'stepped') {
      setFieldsStep({ initialBoxId: box.id });
    } else {
      fieldsRef.current?.revealBox(box.id);
    }
  }

  const page = (
    <PageViewport
      pdf={pdf}
      pageIndex={pageIndex}
      onPageChange={setPageIndex}
      grow={layout !== 'stacked'}
      maxHeight={stackedPageHeight}
      minInitialScale={MIN_READING_SCALE * fontScale}
      isEdgeToEdge={layout === 'stepped'}
    >
      {displaySize =>
        form.boxes
          .filter(box => box.page === pageIndex)
          .map(box => (
            <FilledBox
              key={box.id}
              box={box}
              answer={form.answers[box.id]}
              layout={form.layouts[box.id]}
              needsAttention={form.needsAttention(box)}
              displaySize={displaySize}
              scale={displaySize.width / pdf.pageSizes[pageIndex].width}
              onPress={() => activateBox(box)}
            />
          ))
      }
    </PageViewport>
  );
  const fields = (
    <SigningFields
      ref={fieldsRef}
      form={form}
      pageSizes={pdf.pageSizes}
      initialBoxId={fieldsStep?.initialBoxId}
      onChange={changeAnswer}
      scrollTo={y => scrollRef.current?.scrollTo({ y })}
    />
  );
  const finishButton = (
    <Button
      label={t('signing.finish')}
      isDisabled={form.remainingCount > 0}
      isBusy={finish.isRunning}
      onPress={finish.run}
      grow
    />
  );

  if (layout === 'stepped' && !fieldsStep) {
    const footer = (
      <>
        {leaveButtons}
        <Button label={t('signing.fillIn')} onPress={() => setFieldsStep({})} grow />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        {page}
      </Screen>
    );
  }
  if (layout === 'stepped') {
    const footer = (
      <>
        <Button
          label={t('signing.showDocument')}
          icon={FileText}
          variant="secondary"
          onPress={() => setFieldsStep(null)}
        />
        {finishButton}
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <ScrollContent ref={scrollRef} maxWidth={SIZE.formWidth}>
          {fields}
        </ScrollContent>
      </Screen>
    );
  }

  const footer = (
    <>
      {leaveButtons}
      {finishButton}
    </>
  );
  return layout === 'stacked' ? (
    <Screen header={header} footer={footer} footerWidth={SIZE.contentWidth}>
      <ScrollContent ref={scrollRef}>
        {page}
        {fields}
      </ScrollContent>
    </Screen>
  ) : (
    <Screen header={header}>
      <Row grow align="stretch">
        <Column grow paddingY="lg" style={styles.pagePane}>
          {page}
        </Column>
        <Column style={styles.panel}>
          <ScrollContent ref={scrollRef}>{fields}</ScrollContent>
          <Row gap="sm" paddingX="lg" wrap style={styles.panelFooter}>
            {footer}
          </Row>
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pagePane: { paddingLeft: SPACING.lg },
  panel: { width: PANEL_WIDTH },
  panelFooter: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
