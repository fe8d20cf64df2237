import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/test';

/** Returns the names from top to bottom. The list recycles its rows, so DOM order differs. */
function getProductNames(app: AppDriver) {
  return app.warrantyCards.evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.ariaLabel?.split(', ')[0]),
  );
}

test.describe('the sample list', () => {
  // Tall enough for the virtualized list to mount all nine cards.
  test.use({ viewport: { width: 390, height: 1500 } });

  test.beforeEach(async ({ app }) => {
    await app.openApp();
  });

  test('sorts by soonest expiry, followed by the most recently expired', async ({ app }) => {
    await expect
      .poll(() => getProductNames(app))
      .toEqual([
        'Pixel 9 Pro',
        'Cordless drill',
        'Galaxy Tab S10',
        'ThinkPad X1 Carbon',
        'Washing machine',
        'Étagère',
        'WH-1000XM5',
        'Car battery',
        'Two-person tent',
      ]);
  });

  test('sorts by name, ignoring case and accents', async ({ app }) => {
    await app.selectOption(/^Sort by/, /^Name/);

    await expect
      .poll(() => getProductNames(app))
      .toEqual([
        'Car battery',
        'Cordless drill',
        'Étagère',
        'Galaxy Tab S10',
        'Pixel 9 Pro',
        'ThinkPad X1 Carbon',
        'Two-person tent',
        'Washing machine',
        'WH-1000XM5',
      ]);
  });

  test('sorts by purchase date, newest first', async ({ app }) => {
    await app.selectOption(/^Sort by/, /^Purchase date/);

    await expect
      .poll(() => getProductNames(app))
      .toEqual([
        'Washing machine',
        'Cordless drill',
        'Galaxy Tab S10',
        'Pixel 9 Pro',
        'ThinkPad X1 Carbon',
        'WH-1000XM5',
        'Two-person tent',
        'Car battery',
        'Étagère',
      ]);
  });

  test('counts each status within the selected category', async ({ app }) => {
    const statusFilters = app.getByRole('radiogroup', 'Status').getByRole('radio');
    await expect(statusFilters).toHaveText(['9 All', '4 Active', '2 Expiring soon', '3 Expired'], {
      useInnerText: true,
    });

    await app.selectOption('Category', 'Tool');
    await expect(statusFilters).toHaveText(['1 All', '0 Active', '1 Expiring soon', '0 Expired'], {
      useInnerText: true,
    });
  });

  test('combines the status and category filters', async ({ app }) => {
    await app.getByRole('radio', /^Expiring soon/).click();
    await expect.poll(() => getProductNames(app)).toEqual(['Pixel 9 Pro', 'Cordless drill']);

    await app.selectOption('Category', 'Tool');
    await expect.poll(() => getProductNames(app)).toEqual(['Cordless drill']);
    await expect(app.getByRole('radio', /^Expiring soon/)).toBeChecked();
  });

  test('offers Clear filters when no warranty matches', async ({ app }) => {
    await app.selectOption('Category', 'Tool');
    await app.getByRole('radio', /^Expired/).click();
    await expect(app.getByText('No warranties match')).toBeVisible();

    await app.tapButton('Clear filters');
    await expect(app.warrantyCards).toHaveCount(9);
  });
});

test('a warranty that ends today becomes Expired at midnight', async ({ app, page }) => {
  await app.openApp('?data=empty');
  await app.addWarranty('Kettle', 0);
  await app.tapButton('Back');

  // The clock starts at 15:00, so these steps reach 23:50 and 00:00.
  await page.clock.fastForward('08:50:00');
  await expect(app.warrantyCards).toHaveAccessibleName(/Expiring soon.*Ends today/);

  await page.clock.fastForward('10:00');
  await expect(app.warrantyCards).toHaveAccessibleName(/Expired.*expired 1 day ago/);
  await expect(app.getByRole('radio', 'Expired, 1')).toBeVisible();
});
