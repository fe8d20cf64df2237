import type { AppDriver } from '../support/AppDriver';
import { activateControl } from '../support/keyboard';
import { expect, test } from '../support/test';

const OVERLAYS_BY_SCREEN = [
  {
    screenName: 'the warranty list',
    openScreen: (app: AppDriver) => app.openSection('Warranties'),
    buttonNames: ['Category'],
  },
  {
    screenName: 'a warranty',
    openScreen: (app: AppDriver) => app.openWarranty('Pixel 9 Pro'),
    buttonNames: ['Delete', 'Share claim details'],
  },
  {
    screenName: 'a repair',
    openScreen: (app: AppDriver) => app.openRepair('R-0042'),
    buttonNames: ['Advance stage', 'Message'],
  },
  {
    screenName: 'Settings',
    openScreen: (app: AppDriver) => app.openSection('Settings'),
    buttonNames: ['Country', 'Delete all data'],
  },
];

async function expectFocusInDialog(app: AppDriver) {
  await expect(app.dialog.and(app.page.locator(':focus-within'))).toBeVisible();
}

/** Presses `key` often enough to wrap around the dialog's controls. */
async function expectFocusTrap(app: AppDriver, key: 'Tab' | 'Shift+Tab') {
  const controlCount = await app.dialog
    .locator('button, input, textarea, select, [tabindex="0"]')
    .count();
  for (let pressCount = 0; pressCount <= controlCount; pressCount++) {
    await app.page.keyboard.press(key);
    await expectFocusInDialog(app);
  }
}

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(async ({ app }) => {
  await app.openApp();
});

for (const { screenName, openScreen, buttonNames } of OVERLAYS_BY_SCREEN) {
  for (const buttonName of buttonNames) {
    test(`the ${buttonName} overlay of ${screenName} traps and restores focus`, async ({
      app,
      page,
    }) => {
      await openScreen(app);
      await activateControl(app.getButton(buttonName));
      await expectFocusInDialog(app);

      await expectFocusTrap(app, 'Tab');
      await expectFocusTrap(app, 'Shift+Tab');

      await page.keyboard.press('Escape');
      await expect(app.dialog).toHaveCount(0);
      await expect(app.getButton(buttonName)).toBeFocused();
    });
  }
}

test('focus returns to Advance stage after a confirmed move', async ({ app }) => {
  await app.openRepair('R-0044');
  await activateControl(app.getButton('Advance stage'));
  await activateControl(app.getButton('Move to Inspection'));

  await expect(app.dialog).toHaveCount(0);
  await expect(app.getButton('Advance stage')).toBeFocused();
});

test('the drawer takes focus, and Escape returns it to Open menu', async ({ app, page }) => {
  await activateControl(app.getButton('Open menu'));
  await expect(app.getButton('Warranties')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(app.getButton('Open menu')).toBeFocused();
});
