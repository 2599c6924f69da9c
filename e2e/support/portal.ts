import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { Device } from './Device';
import { API_URL } from './environment';
import { waitForMail } from './mail';

export const PORTAL_URL = `${API_URL}/portal/`;
export const PORTAL_PASSWORD = 'a long portal password';

/** An address that no other test uses, since all tests share one mail sink. */
export function createClientEmail() {
  return `client+${randomUUID().slice(0, 8)}@example.com`;
}

/** Sends the invite from the Documents tab of the client whose record is open. */
export async function sendPortalInvite(device: Device) {
  await device.openRecordTab('Documents');
  await device.press('Invite to portal');
  await device.press('Send invite');
}

export async function choosePortalPassword(portal: Device, password = PORTAL_PASSWORD) {
  await portal.fill({ 'New password': password, 'Repeat password': password });
  await portal.press('Save password');
  await expect(portal.getControl('Sign out')).toBeVisible();
}

/** Opens the invite that was sent to `email` in a new browser, and returns the signed-in portal. */
export async function acceptPortalInvite(openPage: (url: string) => Promise<Page>, email: string) {
  const invite = await waitForMail(email, /invite/);
  const portal = new Device(await openPage(invite.links[0]));
  await choosePortalPassword(portal);
  return portal;
}

/** Adds a client on `device`, which stays on her Documents tab, and signs her in to the portal. */
export async function addPortalClient(
  device: Device,
  openPage: (url: string) => Promise<Page>,
  firstName: string,
  lastName: string,
  email = createClientEmail(),
) {
  await device.addClient(firstName, lastName, { Email: email });
  await sendPortalInvite(device);
  return acceptPortalInvite(openPage, email);
}
