import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { PAGE_COLORS } from '../../../components/Pdf/PageViewport';
import { getBoxFrame, getBoxLabel } from '../../../components/Signing/describeBox';
import {
  clamp,
  moveBox,
  resizeBox,
  type Point,
  type Size,
  type TemplateBox,
} from '../../../domain/paperwork/boxes';
import { FONTS, SIZE } from '../../../styles/theme';

const HANDLE_SIZE = 22;
/** How far the resize target reaches into the box. The rest lies outside, off a small box. */
const HANDLE_OVERLAP = 4;
const NO_OFFSET = { x: 0, y: 0 };

interface Props {
  box: TemplateBox;
  pageSize: Size;
  displaySize: Size;
  isSelected: boolean;
  onSelect(): void;
  onChange(box: TemplateBox): void;
}

interface DragOptions {
  testID: string;
  displaySize: Size;
  onStart(): void;
  onDrop(offset: Point): void;
}

/** Tracks a drag in page fractions. Only the dragged box renders until the drop. */
function useDrag({ testID, displaySize, onStart, onDrop }: DragOptions): [PanGesture, Point] {
  const [offset, setOffset] = useState<Point>(NO_OFFSET);
  const toFractions = (event: { translationX: number; translationY: number }): Point => ({
    x: event.translationX / displaySize.width,
    y: event.translationY / displaySize.height,
  });
  const gesture = usePanGesture({
    testID,
    runOnJS: true,
    disableReanimated: true,
    minDistance: 2,
    maxPointers: 1,
    onBegin: () => onStart(),
    onUpdate: event => setOffset(toFractions(event)),
    onDeactivate: event => onDrop(toFractions(event)),
    onFinalize: () => setOffset(NO_OFFSET),
  });
  return [gesture, offset];
}

export function EditableBox({
  box,
  pageSize,
  displaySize,
  isSelected,
  onSelect,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = getBoxLabel(t, box);
  const [moveGesture, moveOffset] = useDrag({
    testID: `move:${label}`,
    displaySize,
    onStart: onSelect,
    onDrop: offset => onChange(moveBox(box, offset)),
  });
  const [resizeGesture, resizeOffset] = useDrag({
    testID: `resize:${label}`,
    displaySize,
    onStart: onSelect,
    onDrop: offset => onChange(resizeBox(box, offset, pageSize)),
  });
  const { left, top, width, height } = getBoxFrame(
    resizeBox(moveBox(box, moveOffset), resizeOffset, pageSize),
    displaySize,
  );
  // The selected box has a thumb-sized target, however small it is drawn.
  const [marginX, marginY] = [width, height].map(side =>
    isSelected ? Math.max(0, (SIZE.minTarget - side) / 2) : 0,
  );
  const fontSize = clamp(height * 0.55, 5, 13);

  return (
    <>
      <GestureDetector gesture={moveGesture}>
        <View
          accessible
          role="button"
          aria-label={t('template.boxName', { label })}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onSelect}
          style={[
            styles.target,
            isSelected && styles.raised,
            { left: left - marginX, top: top - marginY },
            { paddingHorizontal: marginX, paddingVertical: marginY },
          ]}
        >
          <View style={[styles.box, isSelected && styles.selectedBox, { width, height }]}>
            {box.type !== 'check' && (
              <Text
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.label, { fontSize, lineHeight: fontSize * 1.4 }]}
              >
                {box.required ? `${label} *` : label}
              </Text>
            )}
          </View>
        </View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={resizeGesture}>
          <View
            testID="resize-handle"
            aria-hidden
            style={[
              styles.handleTarget,
              {
                left: Math.min(left + width - HANDLE_OVERLAP, displaySize.width - HANDLE_SIZE),
                top: Math.min(top + height - HANDLE_OVERLAP, displaySize.height - HANDLE_SIZE),
              },
            ]}
          >
            <View style={styles.handle}>
              <MoveDiagonal color={PAGE_COLORS.onPrimary} size={14} />
            </View>
          </View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  raised: { zIndex: 1 },
  box: {
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 2,
    borderColor: PAGE_COLORS.accent,
    backgroundColor: `${PAGE_COLORS.primarySubtle}CC`,
  },
  selectedBox: { borderWidth: 2, borderColor: PAGE_COLORS.primary },
  label: { paddingHorizontal: 3, fontFamily: FONTS.medium, color: PAGE_COLORS.primary },
  handleTarget: { position: 'absolute', zIndex: 2, width: SIZE.minTarget, height: SIZE.minTarget },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PAGE_COLORS.primary,
  },
});
