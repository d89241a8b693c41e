import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import { COLOR_SCHEMES, DEFAULT_LAYOUT } from './variants';

/** Five regular phones side by side, unscaled. */
const SHEET_WIDTH = 2000;
const FRAMES_PER_OVERVIEW = 10;

const SHEET_STYLE = `
  body { display: flex; flex-wrap: wrap; align-items: start; gap: 8px; margin: 8px; background: #666; }
  figure { width: min-content; margin: 0; color: #fff; font: bold 16px/24px sans-serif; }
  img { display: block; }`;

export interface Frame {
  caption: string;
  filePath: string;
}

export async function writeContactSheet(
  browser: Browser,
  sheetPath: string,
  frames: Frame[],
): Promise<void> {
  const figures = await Promise.all(
    frames.map(async ({ caption, filePath }) => {
      const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
      return `<figure><figcaption>${caption}</figcaption><img src="${source}"></figure>`;
    }),
  );
  const page = await browser.newPage({
    viewport: { width: SHEET_WIDTH, height: 100 },
  });
  await page.setContent(
    `<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`,
  );
  await page.screenshot({ path: sheetPath, fullPage: true });
  await page.close();
}

/** Shows the first frame of every state in a feature's directory, at the default layout. */
export async function writeOverviewSheets(
  browser: Browser,
  featureDirectory: string,
): Promise<void> {
  const framesDirectory = path.join(featureDirectory, 'frames');
  const fileNames = (await readdir(framesDirectory)).sort();
  for (const colorScheme of COLOR_SCHEMES) {
    const suffix = `.${colorScheme}-${DEFAULT_LAYOUT.name}.1.png`;
    const frames = fileNames
      .filter(fileName => fileName.endsWith(suffix))
      .map(fileName => ({
        caption: path.basename(fileName, suffix),
        filePath: path.join(framesDirectory, fileName),
      }));
    for (
      let index = 0;
      index * FRAMES_PER_OVERVIEW < frames.length;
      index += 1
    ) {
      const sheetPath = `${featureDirectory}.${colorScheme}.${index + 1}.png`;
      await writeContactSheet(
        browser,
        sheetPath,
        frames.slice(
          index * FRAMES_PER_OVERVIEW,
          (index + 1) * FRAMES_PER_OVERVIEW,
        ),
      );
    }
  }
}
