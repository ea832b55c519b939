// Renders the PNG files in assets/ from the logo in src/theme/appMark.ts.
import { chromium } from '@playwright/test';

import { APP_MARK } from '@/theme/appMark';

import { findChromium } from './findChromium';

const ICON_SIZE_PX = 1024;

const markSvg = APP_MARK.paths
  .map(
    ({ d, fill, fillOpacity, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}"
        stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`,
  )
  .join('');

const createBackground = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${APP_MARK.backgroundColor}"/>`;

const SVG_BY_NAME = {
  icon: `<svg viewBox="0 0 100 100">${createBackground(0)}${markSvg}</svg>`,
  // Android shows only the central two thirds of an adaptive icon.
  'adaptive-icon': `<svg viewBox="-25 -25 150 150">${markSvg}</svg>`,
  'splash-icon': `<svg viewBox="0 0 100 100">${createBackground(24)}${markSvg}</svg>`,
};

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const [name, svg] of Object.entries(SVG_BY_NAME)) {
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
