import path from 'node:path';

import { chromium } from '@playwright/test';

import { MARK_PATH, MARK_STROKE_WIDTH } from '../src/ui/mark-path';
import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/tokens';
import { findChromium } from './find-chromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PIXELS = 1024;
const MARK_GRID_SIZE = 100;

interface Icon {
  fileName: string;
  color: string;
  backgroundColor?: string;
  /** The width of the mark's grid as a fraction of the image's width. */
  scale: number;
}

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    color: LIGHT_COLORS.page,
    backgroundColor: LIGHT_COLORS.filled,
    scale: 0.66,
  },
  // The mark's corners must stay inside the adaptive icon's safe zone, a circle of 66/108 of the width.
  { fileName: 'adaptive-icon.png', color: LIGHT_COLORS.page, scale: 0.44 },
  { fileName: 'splash-light.png', color: LIGHT_COLORS.text, scale: 1 },
  { fileName: 'splash-dark.png', color: DARK_COLORS.text, scale: 1 },
];

function createIconHtml({ color, backgroundColor = 'transparent', scale }: Icon): string {
  const viewSize = MARK_GRID_SIZE / scale;
  const origin = (MARK_GRID_SIZE - viewSize) / 2;
  return `<body style="margin: 0; background: ${backgroundColor}">
    <svg style="display: block" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <path d="${MARK_PATH}" fill="${color}" stroke="${color}" stroke-width="${MARK_STROKE_WIDTH}" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PIXELS, height: IMAGE_SIZE_PIXELS },
    });
    for (const icon of ICONS) {
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, icon.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
