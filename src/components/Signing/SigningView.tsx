import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/fields/validation';
import { getSignature, isBoxComplete, type BoxAnswer } from '../../domain/paperwork/answers';
import type { TemplateBox } from '../../domain/paperwork/boxes';
import type { TemplatePdf } from '../../services/pdf/templatePdf';
import { SPACING } from '../../styles/theme';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Screen, ScrollContent } from '../common/Screen';
import { Text } from '../common/Text';
import { TextBox } from '../common/TextBox';
import { PageViewport } from '../Pdf/PageViewport';
import { BoxControl } from './BoxControl';
import { FilledBox } from './FilledBox';
import type { SigningForm } from './useSigningForm';

const SIDE_BY_SIDE_WIDTH = 900;
const PANEL_WIDTH = 420;
/** Of the window's height. On an upright tablet a whole page would hide the fields below it. */
const MAX_PAGE_SHARE = 0.5;
/** In points. A taller box takes line breaks. */
const MULTILINE_HEIGHT = 36;

interface Props {
  header: ReactNode;
  pdf: TemplatePdf;
  form: SigningForm;
  /** Finish and the buttons beside it. */
  footer: ReactNode;
}

/** The page with its fields beside it, or below it in a narrow window. */
export function SigningView({ header, pdf, form, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const isWide = windowSize.width >= SIDE_BY_SIDE_WIDTH;
  const isCompact = useLayoutClass() === 'compact';
  const [pageIndex, setPageIndex] = useState(0);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // The y of the card within the scroll view, and of each control within the card.
  const offsets = useRef<Record<string, number>>({});
  const inputs = useRef<Record<string, { focus(): void } | null>>({});
  const { boxes, answers, remainingCount } = form;
  const signedBox = boxes.find(
    box => box.type === 'signature' && isBoxComplete(box, answers[box.id]),
  );

  function changeAnswer(box: TemplateBox, answer: BoxAnswer): void {
    form.setAnswer(box, answer);
    // In a narrow window, a page of another size would move the controls below it.
    if (isWide) {
      setPageIndex(box.page);
    }
  }

  function activateBox(box: TemplateBox): void {
    if (box.type === 'check') {
      form.setAnswer(box, answers[box.id] !== true);
      return;
    }
    scrollRef.current?.scrollTo({ y: offsets.current.card + offsets.current[box.id] - SPACING.lg });
    inputs.current[box.id]?.focus();
  }

  const page = (
    <PageViewport
      pdf={pdf}
      pageIndex={pageIndex}
      onPageChange={setPageIndex}
      grow={isWide}
      maxHeight={isCompact ? undefined : windowSize.height * MAX_PAGE_SHARE}
    >
      {displaySize =>
        boxes
          .filter(box => box.page === pageIndex)
          .map(box => (
            <FilledBox
              key={box.id}
              box={box}
              answer={answers[box.id]}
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
    <View
      onLayout={({ nativeEvent }) => {
        offsets.current.card = nativeEvent.layout.y;
      }}
    >
      <Card
        title={
          remainingCount > 0
            ? t('signing.remaining', { count: remainingCount })
            : t('signing.ready')
        }
      >
        {boxes.map((box, index) => (
          <Column
            key={box.id}
            gap="xs"
            onLayout={({ nativeEvent }) => {
              offsets.current[box.id] = nativeEvent.layout.y;
            }}
          >
            {pdf.pageSizes.length > 1 && box.page !== boxes[index - 1]?.page && (
              <Text variant="caption" color="textSecondary">
                {t('signing.onPage', { pageNumber: box.page + 1 })}
              </Text>
            )}
            <BoxControl
              box={box}
              answer={answers[box.id]}
              problem={form.problems[box.id]}
              isMultiline={box.h * pdf.pageSizes[box.page].height >= MULTILINE_HEIGHT}
              earlierSignature={signedBox && getSignature(answers[signedBox.id])}
              inputRef={input => {
                inputs.current[box.id] = input;
              }}
              onChange={answer => changeAnswer(box, answer)}
            />
          </Column>
        ))}
        <Column gap="xs">
          <Text variant="labelMedium">{t('signing.signerName')}</Text>
          <TextBox
            label={t('signing.signerName')}
            value={form.signerName}
            maxLength={2 * MAX_SHORT_TEXT_LENGTH + 1}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={form.setSignerName}
          />
        </Column>
        <Text variant="label" color="textSecondary">
          {t('signing.consent')}
        </Text>
      </Card>
    </View>
  );

  return isWide ? (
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
  ) : (
    <Screen header={header} footer={footer}>
      <ScrollContent ref={scrollRef}>
        {page}
        {fields}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pagePane: { paddingLeft: SPACING.lg },
  panel: { width: PANEL_WIDTH },
  panelFooter: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
