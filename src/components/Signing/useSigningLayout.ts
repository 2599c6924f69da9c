import { useWindowDimensions } from 'react-native';
import { useLayoutClass } from '../../styles/useLayoutClass';

const SIDE_BY_SIDE_WIDTH = 900;
/** A phone on its side is below this. */
const MIN_SHARED_HEIGHT = 500;
/** Of the window's height. On an upright tablet a whole page would hide the fields below it. */
const STACKED_PAGE_SHARE = 0.5;

interface SigningLayout {
  /** `stepped` shows the page, then the fields, because a phone has room for only one. */
  layout: 'stepped' | 'stacked' | 'sideBySide';
  stackedPageHeight: number;
}

export function useSigningLayout(): SigningLayout {
  const { width, height } = useWindowDimensions();
  const isPhone = useLayoutClass() === 'compact' || height < MIN_SHARED_HEIGHT;
  const tabletLayout = width >= SIDE_BY_SIDE_WIDTH ? 'sideBySide' : 'stacked';
  return {
    layout: isPhone ? 'stepped' : tabletLayout,
    stackedPageHeight: height * STACKED_PAGE_SHARE,
  };
}
