import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './fixtures';

const HEIGHT_BY_WIDTH: Record<number, number> = {
  320: 640,
  390: 844,
  507: 834,
  834: 1194,
  // A phone in landscape.
  844: 390,
  1194: 834,
};
const WIDTHS = (process.env.WIDTHS ?? '320,390,507,834,1194').split(',').map(Number);
const THEMES = (process.env.THEMES ?? 'light,dark').split(',') as ('light' | 'dark')[];
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);
const OUTPUT_DIRECTORY = FONT_SCALE === 1 ? 'screenshots' : `screenshots/font-scale-${FONT_SCALE}`;

type TestFixtures = Pick<
  Parameters<Parameters<typeof test>[2]>[0],
  'createPractice' | 'openDevice' | 'openPage'
>;

/** Runs `walk` once per width. WIDTHS, THEMES and FONT_SCALE in the environment configure a run. */
export function defineScreenshots(title: string, walk: (fixtures: TestFixtures) => Promise<void>) {
  for (const width of WIDTHS) {
    test.describe(`${width}`, () => {
      test.use({ viewport: { width, height: HEIGHT_BY_WIDTH[width] }, fontScale: FONT_SCALE });
      test(title, ({ createPractice, openDevice, openPage }) =>
        walk({ createPractice, openDevice, openPage }),
      );
    });
  }
}

/** Runs in the page. Local queries fill in a screen over several renders. */
function waitUntilRenderingStops() {
  const IDLE_MS = 300;
  const TIMEOUT_MS = 3000;
  return new Promise<void>(resolve => {
    let idleTimer = setTimeout(finishWaiting, IDLE_MS);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(finishWaiting, IDLE_MS);
    });
    function finishWaiting() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, { childList: true, subtree: true });
    setTimeout(finishWaiting, TIMEOUT_MS);
  });
}

/** Saves `<name>-<width>-<theme>.png` and checks accessibility. `name` is `<screen>-<state>`. */
export async function captureScreen({ page }: { page: Page }, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    name.endsWith('loading') ? 1 : 0,
  );
  await page.evaluate(waitUntilRenderingStops);
  for (const theme of THEMES) {
    await page.emulateMedia({ colorScheme: theme });
    await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    });
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}-${page.viewportSize()?.width}-${theme}.png`,
    });
    if (process.env.AXE !== 'off') {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
      expect.soft(serious, `${name} in ${theme}`).toEqual([]);
    }
  }
}
