import { useWindowDimensions } from 'react-native';

export type LayoutClass = 'compact' | 'medium' | 'expanded';

/** Follows the window, so split screen and rotation reflow the app. */
export function useLayoutClass(): LayoutClass {
  const { width } = useWindowDimensions();
  if (width < 600) {
    return 'compact';
  }
  return width < 1000 ? 'medium' : 'expanded';
}
