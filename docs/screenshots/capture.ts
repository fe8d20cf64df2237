import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { startBuildServer } from '../../dev/tools/buildServer';
import { launchOptions } from '../../dev/tools/chromium';
import { waitForAnimations } from '../../e2e/support/animations';
import { AppDriver } from '../../e2e/support/AppDriver';
import { TODAY } from '../../e2e/support/testData';

async function captureScreens(page: Page, colorScheme: string): Promise<void> {
  async function saveScreenshot(screenName: string): Promise<void> {
    // Moves the pointer off the last control, which would otherwise show its hover state.
    await page.mouse.move(0, 0);
    await waitForAnimations(page);
    await page.screenshot({ path: join(__dirname, `${screenName}-${colorScheme}.png`) });
  }

  const app = new AppDriver(page);
  await page.clock.install({ time: `${TODAY}T15:00:00Z` });
  await app.openApp();
  await saveScreenshot('warranties');
  await app.openWarranty('Pixel 9 Pro');
  await saveScreenshot('warranty');
  await app.openSection('Repairs');
  await saveScreenshot('repairs');
  await app.openRepair('R-0042');
  await saveScreenshot('repair');
}

async function captureBothThemes(): Promise<void> {
  const { baseURL } = await startBuildServer();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      const page = await browser.newPage({
        baseURL,
        colorScheme,
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 1.5,
        locale: 'en-US',
        timezoneId: 'UTC',
      });
      await captureScreens(page, colorScheme);
    }
  } finally {
    await browser.close();
  }
}

void captureBothThemes();
