import { useWindowDimensions } from 'react-native';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';

const SIDE_BY_SIDE_WIDTH = 900;
/** Of the window's height. On an upright tablet a whole page would hide the fields below it. */
const STACKED_PAGE_SHARE = 0.5;

interface SigningLayout {
  /** `stepped` shows the page, then the fields, because a phone has room for only one. */
  layout: 'stepped' | 'stacked' | 'sideBySide';
  stackedPageHeight: number;
}

export function useSigningLayout(): SigningLayout {
  const { width, height } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const isPhone = useLayoutClass() === 'compact' || isShort;
  const tabletLayout = width >= SIDE_BY_SIDE_WIDTH ? 'sideBySide' : 'stacked';
  return {
    layout: isPhone ? 'stepped' : tabletLayout,
    stackedPageHeight: height * STACKED_PAGE_SHARE,
  };
}
