/** Draws the launcher icons and launch logos of both platforms from the theme's logo mark. */
import { chromium } from '@playwright/test';
import { LOGO_MARK } from '../../src/theme/logoMark';
import { colours } from '../../src/theme/tokens';
import { findChromiumPath } from '../stack/prerequisites';
import { ICON_FILES, type IconShape } from './iconFiles';

const SHAPES: Record<IconShape, { viewBox: string; background: string }> = {
  square: {
    viewBox: '5 5 90 90',
    background: '<rect width="100" height="100"/>',
  },
  circle: {
    viewBox: '0 0 100 100',
    background: '<circle cx="50" cy="50" r="50"/>',
  },
  // A launcher shows only the central two thirds of an adaptive icon.
  mark: { viewBox: '-25 -25 150 150', background: '' },
};

function buildIconSvg(shape: IconShape): string {
  const { viewBox, background } = SHAPES[shape];
  return `
    <svg viewBox="${viewBox}" fill="${colours.primary}" style="position: fixed; inset: 0">
      ${background}
      <path d="${LOGO_MARK.path}" fill="none" stroke="${colours.onPrimary}"
        stroke-width="${LOGO_MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { path, sizePixels, shape } of ICON_FILES) {
      await page.setViewportSize({ width: sizePixels, height: sizePixels });
      await page.setContent(buildIconSvg(shape));
      await page.screenshot({ path, omitBackground: shape !== 'square' });
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
