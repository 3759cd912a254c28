import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { MARK_PATH, MARK_STROKE_WIDTH } from '../src/ui/mark-path';
import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/tokens';
import { findChromium } from './find-chromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PIXELS = 1024;
const MARK_GRID_SIZE = 100;
const BANNER_SIZE_PIXELS = { width: 320, height: 180 };
const BANNER_FONT_PATH =
  require.resolve('@expo-google-fonts/instrument-sans/600SemiBold/InstrumentSans_600SemiBold.ttf');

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

function createMarkSvg(color: string, scale: number): string {
  const viewSize = MARK_GRID_SIZE / scale;
  const origin = (MARK_GRID_SIZE - viewSize) / 2;
  return `<svg style="display: block" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <path d="${MARK_PATH}" fill="${color}" stroke="${color}" stroke-width="${MARK_STROKE_WIDTH}" stroke-linejoin="round" />
    </svg>`;
}

function createIconHtml({ color, backgroundColor = 'transparent', scale }: Icon): string {
  return `<body style="margin: 0; background: ${backgroundColor}">${createMarkSvg(color, scale)}</body>`;
}

/** A TV launcher shows no label, so the banner holds the name. */
function createBannerHtml(): string {
  const font = readFileSync(BANNER_FONT_PATH).toString('base64');
  return `<style>@font-face { font-family: Banner; src: url(data:font/ttf;base64,${font}) }</style>
  <body style="margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center; gap: 10px;
    background: ${LIGHT_COLORS.filled}; color: ${LIGHT_COLORS.page}; font: 44px Banner; letter-spacing: -1px">
    <div style="width: 64px">${createMarkSvg(LIGHT_COLORS.page, 1)}</div>Parapet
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
    await page.setViewportSize(BANNER_SIZE_PIXELS);
    await page.setContent(createBannerHtml());
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, 'tv-banner.png') });
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
