import type { BrowserContext } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Runs in the page. Scales each text element as it mounts, so `onLayout` sees the final size. */
function scaleMountedText(fontScale: number) {
  const TEXT_SELECTOR = 'div[dir=auto], h1[dir], span[class], input, textarea';
  const scaledElements = new WeakSet<Element>();

  // react-native-web drops the two scaling props, so they are read from React's tree.
  function getElementScale(element: Element) {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: ReactFiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  new MutationObserver(() => {
    const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = getElementScale(element);
      scaledElements.add(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the system's text size, which react-native-web neither applies nor reports. */
export async function emulateFontScale(context: BrowserContext, fontScale: number) {
  await context.addInitScript(scaleMountedText, fontScale);
  // `useWindowDimensions` returns a constant, which is replaced in the served script.
  await context.route('**/assets/{app,index}-*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
}
