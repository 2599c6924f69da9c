import { useWindowDimensions } from 'react-native';
import { calculateEffectiveLength, getLayoutClass, type LayoutClass } from './layoutClass';

const SHORT_WINDOW_HEIGHT = 500;

/** Follows the window, so split screen, rotation and the text size reflow the app. */
export function useLayoutClass(): LayoutClass {
  const { width, fontScale } = useWindowDimensions();
  return getLayoutClass(width, fontScale);
}

/** By default, true for a phone in landscape, where fixed bars must leave room for the content. */
export function useIsShortWindow(minHeight = SHORT_WINDOW_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return calculateEffectiveLength(height, fontScale) < minHeight;
}
