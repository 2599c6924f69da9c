import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { clamp, type Point } from '../../domain/paperwork/boxes';
import {
  buildSignaturePath,
  extendSignature,
  type Signature,
} from '../../domain/paperwork/signature';
import { RADIUS, SPACING } from '../../styles/theme';
import { Icon } from '../common/Icon';

const PAD_HEIGHT = 180;

interface StrokesProps {
  signature: Signature;
  color: string;
  strokeWidth: number;
}

/** Fills its parent. */
export function SignatureStrokes({ signature, color, strokeWidth }: StrokesProps): ReactElement {
  return (
    <View aria-hidden style={styles.strokes}>
      <Svg width="100%" height="100%">
        <Path
          d={buildSignaturePath(signature)}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface Props {
  label: string;
  signature: Signature;
  /** Called when a stroke ends. */
  onChange(signature: Signature): void;
}

export function SignaturePad({ label, signature, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const width = useRef(Infinity);
  // The ref has every point even when events outpace rendering; the state draws them.
  const strokeRef = useRef<Signature>([]);
  const [stroke, setStroke] = useState<Signature>([]);

  const addPoint = ({ x, y }: Point): void => {
    const point = { x: clamp(x, 0, width.current), y: clamp(y, 0, PAD_HEIGHT) };
    strokeRef.current = extendSignature(strokeRef.current, point);
    setStroke(strokeRef.current);
  };
  const endStroke = (): void => {
    onChange([...signature, ...strokeRef.current]);
    strokeRef.current = [];
    setStroke([]);
  };
  const pan = usePanGesture({
    testID: `signature:${label}`,
    runOnJS: true,
    disableReanimated: true,
    // Activates before the surrounding scroll view does.
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => {
          width.current = nativeEvent.layout.width;
        }}
        style={[styles.pad, { borderColor: colors.inputBorder }]}
      >
        <View style={[styles.baseline, { borderColor: colors.inputBorder }]}>
          <Icon icon={X} color="textSecondary" size={16} />
        </View>
        <SignatureStrokes
          signature={[...signature, ...stroke]}
          color={colors.text}
          strokeWidth={2.5}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { height: PAD_HEIGHT, borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  baseline: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.xxl,
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
  strokes: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
