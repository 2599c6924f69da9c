import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { usePdfServices } from '../../contexts/PdfServicesContext';
import { clamp, type Point, type Size } from '../../domain/paperwork/boxes';
import type { TemplatePdf } from '../../services/pdf/templatePdf';
import { RADIUS, SHADOW, THEMES } from '../../styles/theme';
import { IconButton } from '../common/Button';
import { Column, Divider, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

const MAX_ZOOM = 4;
const ZOOM_STEP = 1.5;
/** Of the page's width. A page that opens zoomed starts past this much of its left margin. */
const MARGIN_SHARE = 0.1;

/** A page is white in both themes, so what lies on it takes the light theme's colors. */
export const PAGE_COLORS = THEMES.light.colors;

export interface PageViewportHandle {
  /** The middle of the visible part of the page, in page fractions. */
  getVisibleCenter(): Point;
}

interface Props {
  pdf: TemplatePdf;
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  /** Fills the parent's height. Otherwise the view is as tall as the unzoomed page. */
  grow?: boolean;
  /** Without `grow`: the height above which the page scrolls inside the view. */
  maxHeight?: number;
  /** Screen points for each point of the page. A narrower view opens zoomed in to this scale. */
  minInitialScale?: number;
  /** Omits the card's corners and shadow. */
  isEdgeToEdge?: boolean;
  /** What lies on the page, given the page's size on screen. */
  children(displaySize: Size): ReactNode;
  ref?: Ref<PageViewportHandle>;
}

/** One page of a template, fitted to the width, with paging and zoom. */
export function PageViewport({
  pdf,
  pageIndex,
  onPageChange,
  grow,
  maxHeight = Infinity,
  minInitialScale = 0,
  isEdgeToEdge,
  children,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [chosenZoom, setChosenZoom] = useState<number | null>(null);
  const [pinchScale, setPinchScale] = useState(1);
  const scrollOffset = useRef({ x: 0, y: 0, pageIndex });
  const horizontalScrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const pageCount = pdf.pageSizes.length;
  const aspectRatio = pdf.pageSizes[pageIndex].width / pdf.pageSizes[pageIndex].height;
  const minInitialWidth = pdf.pageSizes[pageIndex].width * minInitialScale;
  const zoom = chosenZoom ?? clamp(minInitialWidth / Math.max(frame.width, 1), 1, MAX_ZOOM);
  const displaySize = { width: frame.width * zoom, height: (frame.width * zoom) / aspectRatio };

  const changeZoom = (factor: number): void => setChosenZoom(clamp(zoom * factor, 1, MAX_ZOOM));
  const getScrollOffset = (): Point =>
    scrollOffset.current.pageIndex === pageIndex ? scrollOffset.current : { x: 0, y: 0 };
  const recordScroll = (offset: Partial<Point>): void => {
    scrollOffset.current = { ...getScrollOffset(), ...offset, pageIndex };
  };
  const skipLeftMargin = (): void => {
    const x = Math.min((displaySize.width - frame.width) / 2, displaySize.width * MARGIN_SHARE);
    horizontalScrollRef.current?.scrollTo({ x, animated: false });
  };
  const pinch = usePinchGesture({
    runOnJS: true,
    disableReanimated: true,
    onUpdate: event => setPinchScale(clamp(event.scale, 1 / zoom, MAX_ZOOM / zoom)),
    onDeactivate: event => {
      setPinchScale(1);
      changeZoom(event.scale);
    },
  });
  useImperativeHandle(ref, () => ({
    getVisibleCenter: () => ({
      x: (getScrollOffset().x + frame.width / 2) / displaySize.width,
      y:
        (getScrollOffset().y + Math.min(frame.height, displaySize.height) / 2) / displaySize.height,
    }),
  }));

  return (
    <Column grow={grow} background="surface" style={!isEdgeToEdge && styles.card}>
      <Row paddingX="xs">
        <IconButton
          icon={ChevronLeft}
          label={t('pdfView.previousPage')}
          color={pageIndex > 0 ? 'primary' : 'inputBorder'}
          onPress={() => onPageChange(Math.max(pageIndex - 1, 0))}
        />
        <Text variant="labelMedium" aria-live="polite">
          {t('pdfView.page', { pageNumber: pageIndex + 1, pageCount })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('pdfView.nextPage')}
          color={pageIndex < pageCount - 1 ? 'primary' : 'inputBorder'}
          onPress={() => onPageChange(Math.min(pageIndex + 1, pageCount - 1))}
        />
        <Column grow />
        <IconButton
          icon={ZoomOut}
          label={t('pdfView.zoomOut')}
          color={zoom > 1 ? 'primary' : 'inputBorder'}
          onPress={() => changeZoom(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('pdfView.zoomIn')}
          color={zoom < MAX_ZOOM ? 'primary' : 'inputBorder'}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </Row>
      <Divider />
      <Column
        background="divider"
        style={grow ? styles.fill : { height: Math.min(frame.width / aspectRatio, maxHeight) }}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <ScrollView
          key={pageIndex}
          nestedScrollEnabled
          alwaysBounceVertical={false}
          tabIndex={0}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => recordScroll({ y: nativeEvent.contentOffset.y })}
          style={StyleSheet.absoluteFill}
        >
          <ScrollView
            ref={horizontalScrollRef}
            horizontal
            onContentSizeChange={() => chosenZoom === null && skipLeftMargin()}
            alwaysBounceHorizontal={false}
            tabIndex={0}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) => recordScroll({ x: nativeEvent.contentOffset.x })}
          >
            <GestureDetector gesture={pinch} touchAction="manipulation">
              <View style={[styles.page, displaySize, { transform: [{ scale: pinchScale }] }]}>
                {frame.width > 0 && (
                  <>
                    <PageImage pdf={pdf} pageIndex={pageIndex} width={displaySize.width} />
                    {children(displaySize)}
                  </>
                )}
              </View>
            </GestureDetector>
          </ScrollView>
        </ScrollView>
      </Column>
    </Column>
  );
}

function PageImage({
  pdf,
  pageIndex,
  width,
}: Pick<Props, 'pdf' | 'pageIndex'> & { width: number }): ReactElement | null {
  const { t } = useTranslation();
  const { PdfView } = usePdfServices();
  const [hasFailed, setHasFailed] = useState(false);
  const page = useQuery({
    queryKey: ['pdfPage', useId(), pageIndex],
    queryFn: () => pdf.extractPage(pageIndex),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (hasFailed || page.isError) {
    return <Notice isStrip tone="danger" message={t('pdfView.pageFailed')} />;
  }
  // The native view fits its page once, so each width gets a new one.
  return page.data ? (
    <PdfView key={width} bytes={page.data} isSinglePage onError={() => setHasFailed(true)} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: SHADOW, overflow: 'hidden' },
  fill: { flex: 1 },
  page: { backgroundColor: PAGE_COLORS.surface, transformOrigin: 'top left' },
});
