import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Room for a field's label above it and its message below it. */
const REVEAL_MARGIN = 32;

type ScrollViewInstance = ComponentRef<typeof ScrollView>;
type RevealView = (view: ComponentRef<typeof View>) => void;

/** Scrolls the nearest `FormScrollView` until the view is above the keyboard. */
export const RevealContext = createContext<RevealView>(() => undefined);

interface Props extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollViewInstance>;
}

/** A scroll view for content that holds text boxes, or sheets that do. */
export function FormScrollView({ ref, children, ...props }: Props): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollViewInstance, []);

  const revealView = useCallback<RevealView>(view => {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) {
      return;
    }
    view.measureLayout(content, (_x, y, _width, height) => {
      const minOffset = y + height + REVEAL_MARGIN - viewport.current.height;
      // In a box taller than the viewport, the system follows the caret.
      if (minOffset > viewport.current.offset && minOffset <= y) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={100}
      {...props}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <RevealContext value={revealView}>{children}</RevealContext>
    </ScrollView>
  );
}
