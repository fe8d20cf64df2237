import { chromium } from '@playwright/test';

import { MARK } from '@/theme/mark';
import { DARK } from '@/theme/palettes';

import { launchOptions } from './chromium';

interface IconFile {
  path: string;
  size: number;
  scale: number;
  color?: string;
  /** The corner radius of a blue ground. Without one the ground is clear. */
  ground?: number;
}

const ICONS: IconFile[] = [
  { path: 'assets/icon.png', size: 1024, scale: 1.05, ground: 0 },
  // Android may crop an adaptive icon to the middle 61%.
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.7 },
  { path: 'assets/notification-icon.png', size: 96, scale: 1.35 },
  { path: 'assets/splash-light.png', size: 1024, scale: 1.2 },
  { path: 'assets/splash-dark.png', size: 1024, scale: 1.2, color: DARK.accent },
  { path: 'dev/public/favicon.png', size: 96, scale: 1.15, ground: MARK.cornerRadius },
];

function svgOf({ size, scale, color = MARK.figure, ground }: IconFile): string {
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <mask id="mark">
      <path d="${MARK.shield}" fill="white" />
      <path d="${MARK.spanner}" transform="${MARK.spannerTurn}" />
    </mask>
    ${ground === undefined ? '' : `<rect width="100" height="100" rx="${ground}" fill="${MARK.ground}" />`}
    <rect width="100" height="100" fill="${color}" mask="url(#mark)" transform="scale(${scale})" transform-origin="50 50" />
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(svgOf(icon));
    await page.screenshot({ path: icon.path, omitBackground: icon.ground !== 0 });
  }
  await browser.close();
}

void drawIcons();
