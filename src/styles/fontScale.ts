import { createContext, useContext } from 'react';

export const MAX_FONT_SCALE = 2;
/** Headers and footers do not scroll, so their text grows less, as in the system's own bars. */
export const MAX_BAR_FONT_SCALE = 1.4;
const LARGE_FONT_SCALE = 1.2;

/** The system's text size, as a multiple of the default. */
export const SystemFontScaleContext = createContext(1);
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The factor by which text is enlarged at this position in the tree. */
export function useFontScale(): number {
  const systemFontScale = useContext(SystemFontScaleContext);
  return Math.max(1, Math.min(systemFontScale, useContext(MaxFontScaleContext)));
}

/** True when labels that share a row on a phone need the room of their icons or a line each. */
export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}
