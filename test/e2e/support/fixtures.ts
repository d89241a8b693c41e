import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { PhoneSettings } from '../../../dev/control/api';
import { Account } from '../../../dev/seed/Account';
import { recordConsoleProblems } from './consoleProblems';
import { createSignedInStorage } from './sessionStorage';
import { stackTest } from './stackFixtures';
import { TestPhone } from './TestPhone';

interface PhoneOptions extends Partial<PhoneSettings> {
  /** Lets the test call `page.clock.fastForward`. */
  hasFakeClock?: boolean;
}

interface PhoneFixtures {
  /** The test fails unless this is empty at its end. */
  consoleProblems: string[];
  launchPhone(options: PhoneOptions, session?: Account): Promise<TestPhone>;
  /** A phone on Station List, with its own session of `account` unless `owner` is given. */
  openPhone(options?: PhoneOptions & { owner?: Account }): Promise<TestPhone>;
  /** A fresh install, on Sign in. */
  openSignedOutPhone(options?: PhoneOptions): Promise<TestPhone>;
}

export const test = stackTest.extend<PhoneFixtures>({
  consoleProblems: async ({ browserName }, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(
      problems,
      `errors and warnings in the ${browserName} console`,
    ).toEqual([]);
  },

  launchPhone: async (
    {
      browser,
      control,
      controlUrl,
      addresses: { previewUrl },
      consoleProblems,
    },
    provide,
  ) => {
    const phones: TestPhone[] = [];
    await provide(async ({ hasFakeClock, ...settings }, session) => {
      const { id } = await control.openPhone(randomUUID(), {
        notificationPermission: 'granted',
        ...settings,
      });
      const context = await browser.newContext({
        storageState: session && createSignedInStorage(previewUrl, id, session),
      });
      recordConsoleProblems(context, consoleProblems);
      if (hasFakeClock) {
        await context.clock.install();
      }
      const phone = new TestPhone(control, id, await context.newPage());
      phones.push(phone);
      await phone.page.goto(
        `${previewUrl}/phone.html?${new URLSearchParams({ control: controlUrl, phone: id })}`,
      );
      await phone.waitForApp();
      return phone;
    });
    for (const { id, page } of phones) {
      await page.context().close();
      await control.removePhone(id);
    }
  },
  openPhone: ({ control, account, launchPhone }, provide) =>
    provide(async ({ owner = account, ...options } = {}) =>
      launchPhone(options, await Account.signIn(control, owner.email)),
    ),
  openSignedOutPhone: ({ launchPhone }, provide) =>
    provide((options = {}) => launchPhone(options)),
});

export { expect };
