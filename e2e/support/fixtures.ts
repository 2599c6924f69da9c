import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { Device, type SeededPractice } from './Device';
import { API_URL } from './environment';
import { emulateFontScale } from './fontScale';

/** The browser logs every refused request, and tests provoke those on purpose. */
const EXPECTED_CONSOLE_ERROR = /Failed to load resource|WebSocket/;

interface Fixtures {
  /** The system's text size, as a multiple of the default. */
  fontScale: number;
  createPractice(options?: { isPopulated: boolean }): Promise<SeededPractice>;
  /** A page in a browser context of its own. A console error on it fails the test. */
  openPage(url: string): Promise<Page>;
  /** A new device, at the sign-in screen. */
  openDevice(): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  fontScale: [1, { option: true }],

  createPractice: ({ request }, provide) =>
    provide(async ({ isPopulated } = { isPopulated: false }) => {
      const response = await request.post(`${API_URL}/dev/practices?populated=${isPopulated}`);
      await expect(response).toBeOK();
      return response.json();
    }),

  async openPage({ browser, fontScale }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async url => {
      const context = await browser.newContext();
      contexts.push(context);
      if (fontScale !== 1) {
        await emulateFontScale(context, fontScale);
      }
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(String(error.stack)));
      page.on('console', message => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
          errors.push(message.text());
        }
      });
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  openDevice: ({ openPage, fontScale }, provide) =>
    provide(async () => new Device(await openPage('/app.html'), fontScale)),
});

export { expect };
