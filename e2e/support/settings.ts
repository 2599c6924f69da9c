import type { Device } from './Device';

export async function openSettingsRow(device: Device, title: string) {
  await device.openDestination('Settings');
  await device.press(new RegExp(`^${title}`));
}

/** Starts on the Staff screen. */
export async function inviteColleague(device: Device, name: string, email: string) {
  await device.press('Invite a colleague');
  await device.fill({ Name: name, Email: email });
  await device.press('Provider', 'checkbox');
  await device.press('Send invitation');
}

/** Fills the page that an invitation or a reset link opens. */
export async function submitNewPassword(page: Device, password: string, action: string) {
  await page.fill({ 'New password': password, 'Repeat new password': password });
  await page.press(action);
}

/** Starts on the first step of the import. */
export async function chooseImportFile(device: Device, text: string) {
  const chooser = device.page.waitForEvent('filechooser');
  await device.press('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
