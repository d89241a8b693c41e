import { expect, type Page } from '@playwright/test';

import type { PhoneSettings, PhoneState } from '../../../dev/control/api';
import type { ControlCalls } from '../../../dev/control/client';
import { receiveSignInCode } from '../../../dev/seed/Account';
import type { TestStation } from './TestStation';

/** The app in its own browser context, and the control API for its operating system. */
export class TestPhone {
  constructor(
    private readonly control: ControlCalls,
    readonly id: string,
    readonly page: Page,
  ) {}

  getState(): Promise<PhoneState> {
    return this.control.getPhone(this.id);
  }

  async update(settings: Partial<PhoneSettings>): Promise<void> {
    await this.control.updatePhone(this.id, settings);
  }

  joinAccessPoint(
    { serial }: TestStation,
    settings?: Partial<PhoneSettings>,
  ): Promise<void> {
    return this.update({ wifi: { type: 'accessPoint', serial }, ...settings });
  }

  joinHomeWifi(): Promise<void> {
    return this.update({ wifi: { type: 'home' } });
  }

  disableNetworks(): Promise<void> {
    return this.update({ wifi: { type: 'none' }, hasMobileData: false });
  }

  pressNotification(notificationId: string): Promise<void> {
    return this.control.pressNotification(this.id, notificationId);
  }

  /** A cold start: storage stays, memory does not. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForApp();
  }

  async waitForApp(): Promise<void> {
    await expect(this.page.locator('html')).toHaveAttribute(
      'data-splash-screen',
      'hidden',
      { timeout: 60_000 },
    );
  }

  /** Goes through the Sign in screen with the emailed code. */
  async signIn(email: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    const code = await receiveSignInCode(this.control, email, () =>
      this.page.getByRole('button', { name: 'Email me a code' }).click(),
    );
    await this.page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
    await expect(this.page.getByRole('button', { name: 'Menu' })).toBeVisible();
  }

  /** Opens a station's Dashboard from Station List. */
  async openStation({ name }: { name: string }): Promise<void> {
    await this.page.getByRole('button', { name: `${name}, ` }).click();
  }

  /** Opens an entry of the drawer from Station List. */
  async openFromMenu(name: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Menu' }).click();
    await this.page
      .getByRole('navigation', { name: 'Main menu' })
      .getByRole('button', { name })
      .click();
  }
}
