import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../../dev/stack/subprocess';
import { expect, test } from '../../e2e/support/fixtures';
import type { TestPhone } from '../../e2e/support/TestPhone';
import { writeOverviewSheets } from './contactSheet';
import { findLayoutProblems } from './findLayoutProblems';
import { takeScreenshots } from './takeScreenshots';
import {
  applyLayout,
  DEFAULT_LAYOUT,
  TIGHTEST_LAYOUT,
  waitForStableLayout,
} from './variants';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const CAPTURE_TIMEOUT_MS = 120_000;

export interface SceneOptions {
  /** `screenshot` writes pictures; `audit` fails on a layout problem at 320 pt with 2x text. */
  captureMode: 'screenshot' | 'audit';
}

interface CaptureOptions {
  /** The scene's title by default. A scene with several captures names each. */
  name?: string;
  /** Runs before each variant, to re-enter a state that ends by itself, such as a toast. */
  prepare?(): Promise<unknown>;
}

interface SceneFixtures extends SceneOptions {
  capture(phone: TestPhone, options?: CaptureOptions): Promise<void>;
}

/** A test that brings a phone to one state and calls `capture`. */
export const scene = test.extend<
  SceneFixtures,
  { featureDirectories: Set<string> }
>({
  captureMode: ['audit', { option: true }],

  featureDirectories: [
    async ({ browser }, provide) => {
      const directories = new Set<string>();
      await provide(directories);
      for (const directory of directories) {
        await writeOverviewSheets(browser, directory);
      }
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  capture: ({ browser, captureMode, featureDirectories }, provide, testInfo) =>
    provide(async (phone, { name = testInfo.title, prepare } = {}) => {
      testInfo.setTimeout(testInfo.timeout + CAPTURE_TIMEOUT_MS);
      if (captureMode === 'audit') {
        await applyLayout(phone, TIGHTEST_LAYOUT);
        await prepare?.();
        await waitForStableLayout(phone.page);
        expect
          .soft(
            await findLayoutProblems(phone.page),
            `layout problems of "${name}"`,
          )
          .toEqual([]);
      } else {
        const featureDirectory = path.join(
          OUTPUT_DIRECTORY,
          path.parse(testInfo.file).name,
        );
        await mkdir(path.join(featureDirectory, 'frames'), { recursive: true });
        featureDirectories.add(featureDirectory);
        const stateName = name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
        await takeScreenshots({
          browser,
          phone,
          featureDirectory,
          stateName,
          prepare,
        });
      }
      await applyLayout(phone, DEFAULT_LAYOUT);
    }),
});

export { expect };
