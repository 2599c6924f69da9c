import { expect, type Page } from '@playwright/test';
import { NETWORK_MODE_KEY } from '../../dev/preview/networkMode';
import { getLayoutClass } from '../../src/styles/layoutClass';

export const PIN = '246810';

export interface SeededPractice {
  id: string;
  name: string;
  password: string;
  emails: Record<'owner' | 'provider' | 'assistant' | 'admin', string>;
}

/** Drives the staff app in one browser context. It sees only what is on screen. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly fontScale = 1,
  ) {}

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  getControl(name: string | RegExp, role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async press(...parameters: Parameters<Device['getControl']>) {
    await this.getControl(...parameters).click();
  }

  async fill(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.getField(label).fill(text);
    }
  }

  async enterPin(pin = PIN) {
    for (const digit of pin) {
      await this.press(digit);
    }
  }

  async submitCredentials(email: string, password: string) {
    await this.fill({ Email: email, Password: password });
    await this.press('Sign in');
  }

  async choosePin() {
    await this.enterPin();
    await expect(this.getText('Enter it again')).toBeVisible();
    await this.enterPin();
    await expect(this.getControl('Add client')).toBeVisible();
  }

  async signIn(practice: SeededPractice, login: keyof SeededPractice['emails'] = 'owner') {
    await this.submitCredentials(practice.emails[login], practice.password);
    await this.choosePin();
  }

  async restart() {
    await this.page.reload();
    await this.enterPin();
  }

  async setOffline(isOffline: boolean) {
    await this.page.evaluate(
      ([key, mode]) => {
        localStorage.setItem(key, mode);
        window.dispatchEvent(new Event('storage'));
      },
      [NETWORK_MODE_KEY, isOffline ? 'offline' : 'online'],
    );
  }

  /** Needs the rail, so a width of at least 600. */
  async waitUntilSynced() {
    await expect(this.getControl('Synced', 'tab')).toBeVisible();
  }

  async addClient(firstName: string, lastName: string, otherFields: Record<string, string> = {}) {
    await this.press('Add client');
    await this.fill({ 'First name': firstName, 'Last name': lastName, ...otherFields });
    await this.press('Save client');
  }

  async openClient(name: string) {
    await this.fill({ 'Search clients': name });
    await this.press(new RegExp(`^${name}`));
    await expect(this.page.getByRole('heading', { name })).toBeVisible();
  }

  /** Opens a tab of the client record, which is a list row on a phone. */
  async openRecordTab(name: string) {
    await this.press(name, this.isCompact() ? 'button' : 'tab');
  }

  /** Opens a top-level destination, through More where a phone lists it there. */
  async openDestination(
    name: 'Clients' | 'Reminders' | 'Inbox' | 'Billing' | 'Reports' | 'Settings',
  ) {
    const pattern = new RegExp(`^${name}`);
    if (this.isCompact() && !['Clients', 'Reminders', 'Inbox'].includes(name)) {
      await this.press(/^More/, 'tab');
      await this.press(pattern);
    } else {
      await this.page.getByRole('tab', { name: pattern }).first().click();
    }
  }

  async openSyncScreen() {
    if (this.isCompact()) {
      await this.press(/^More/, 'tab');
      await this.press(/^Sync/);
    } else {
      await this.press(/^(Synced|Offline|\d+ (failed|conflict))/, 'tab');
    }
  }

  isCompact() {
    return getLayoutClass(this.page.viewportSize()?.width ?? 0, this.fontScale) === 'compact';
  }
}
