import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findOverflowProblems } from './findOverflowProblems';

const ACCESSIBLE_NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
];

/** A Pressable without a role is a focusable `div`, which axe does not take for a control. */
const ROLELESS_CONTROL_SELECTOR =
  'div[tabindex="0"]:not([role], [aria-label], [aria-hidden="true"], [aria-hidden="true"] *):visible';

async function findUnnamedControls(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBLE_NAME_RULES)
    .analyze();
  const rolelessControls = await page
    .locator(ROLELESS_CONTROL_SELECTOR, { hasNotText: /\S/ })
    .evaluateAll(elements =>
      elements.map(element => element.outerHTML.slice(0, 300)),
    );
  return [
    ...violations.flatMap(({ nodes }) => nodes.map(node => node.html)),
    ...rolelessControls,
  ];
}

export async function findLayoutProblems(page: Page): Promise<string[]> {
  const overflowProblems = await page.evaluate(findOverflowProblems);
  const unnamedControls = await findUnnamedControls(page);
  return [
    ...overflowProblems,
    ...unnamedControls.map(html => `No accessible name: ${html}`),
  ];
}
