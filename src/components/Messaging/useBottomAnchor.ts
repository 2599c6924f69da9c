import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

/** In points. Closer to the end than this counts as the end. */
const END_TOLERANCE = 8;

type AnchorProps = Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'onLayout'>;

/**
 * Keeps a list at its end while rows are measured or the keyboard opens, until the user scrolls up.
 * FlashList's own anchoring misses a row that turns out much taller than its estimate.
 */
export function useBottomAnchor(scrollToEnd: () => void): AnchorProps {
  const position = useRef({ offset: 0, isAnchored: true });
  const followEnd = (): void => {
    if (position.current.isAnchored) {
      scrollToEnd();
    }
  };
  return {
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const offset = contentOffset.y;
      const isAtEnd = contentSize.height - layoutMeasurement.height - offset < END_TOLERANCE;
      const hasScrolledUp = offset < position.current.offset;
      position.current = {
        offset,
        isAnchored: isAtEnd || (position.current.isAnchored && !hasScrolledUp),
      };
    },
    onContentSizeChange: followEnd,
    onLayout: followEnd,
  };
}
