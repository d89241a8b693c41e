import { expect, type Page, test } from '@playwright/test';

import { findLayoutProblems } from '../screenshots/support/findLayoutProblems';

test.use({ viewport: { width: 320, height: 568 } });

async function auditHtml(page: Page, html: string) {
  await page.setContent(
    `<!doctype html><body style="margin: 0; font: 20px/24px sans-serif">${html}`,
  );
  return findLayoutProblems(page);
}

const FAULTS = {
  'text past the right edge': [
    '<p style="margin-left: 300px">Balanced</p>',
    'Horizontal overflow: Balanced',
  ],
  'a control wider than the screen': [
    '<button style="width: 340px">Save</button>',
    'Horizontal overflow: Save',
  ],
  'text cut by an ellipsis': [
    '<p style="width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Cabin roof</p>',
    'Clipped text: Cabin roof',
  ],
  'a line cut by a fixed height': [
    '<p style="width: 60px; height: 24px; overflow: hidden">Cabin roof</p>',
    'Clipped text: Cabin roof',
  ],
  'text that spills out of its background': [
    '<div style="width: 40px; background: green"><p>Remote</p></div>',
    'Clipped text: Remote',
  ],
  'an icon button without a label': [
    '<button><svg width="24"></svg></button>',
    'No accessible name: <button',
  ],
  'a switch without a label': [
    '<div role="switch" aria-checked="true" style="height: 24px"></div>',
    'No accessible name: <div role="switch"',
  ],
  'a field without a label': ['<input>', 'No accessible name: <input'],
  'a pressable icon without a role': [
    '<div tabindex="0"><svg width="24"></svg></div>',
    'No accessible name: <div tabindex',
  ],
} as const;

for (const [fault, [html, expectedProblem]] of Object.entries(FAULTS)) {
  test(`the layout audit reports ${fault}`, async ({ page }) => {
    expect(await auditHtml(page, html)).toEqual([
      expect.stringContaining(expectedProblem),
    ]);
  });
}

test('the layout audit accepts wrapped text below the fold of a scroll view', async ({
  page,
}) => {
  const html = `<div style="height: 100px; overflow: hidden auto">${'Cabin roof '.repeat(50)}</div>`;

  expect(await auditHtml(page, html)).toEqual([]);
});
