import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';

defineScreenshots('reports', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openDestination('Reports');
  await expect(device.getText('Births by month')).toBeVisible();
  await captureScreen(device, 'reports-default');
  await device.getText('Outcomes').evaluate(element => element.scrollIntoView());
  await captureScreen(device, 'reports-outcomes');
  await device.press(/Clients delivered$/);
  await captureScreen(device, 'reports-episodes');
  await device.press('Back');
  await device.press('Custom', 'radio');
  await device.fill({ From: '03/01/2015', To: '02/01/2015' });
  await device.press('Show report');
  await captureScreen(device, 'reports-reversed-range');
  await device.fill({ To: '04/01/2015' });
  await device.press('Show report');
  await captureScreen(device, 'reports-empty');
});
