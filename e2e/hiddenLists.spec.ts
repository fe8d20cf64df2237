import { expect, test } from './support/test';

// A list stays mounted under the detail screen, so it loses a row while it is hidden.

test.describe('deleting the only card', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('?data=empty');
  });

  test('of Warranties shows the empty state', async ({ app }) => {
    await app.addWarranty('Kettle', 10);
    await app.tapButton('Back');
    await app.openWarranty('Kettle');
    await app.deleteRecord();

    await expect(app.getByText('No warranties yet')).toBeVisible();
  });

  test('of Alerts shows the empty state', async ({ app }) => {
    await app.addWarranty('Kettle', 10);
    await app.openSection('Alerts');
    await app.openWarranty('Kettle');
    await app.deleteRecord();

    await expect(app.getByText('All warranties are fine')).toBeVisible();
  });

  test('of Search shows the empty state', async ({ app }) => {
    await app.addWarranty('Kettle', 10);
    await app.openSection('Search');
    await app.searchBox.fill('kettle');
    await app.openWarranty('Kettle');
    await app.deleteRecord();

    await expect(app.getByText('Nothing matches')).toBeVisible();
  });

  test('of Repairs shows the empty state', async ({ app }) => {
    await app.openSection('Repairs');
    await app.addRepair();
    await app.openRepair('R-0001');
    await app.deleteRecord();

    await expect(app.getByText('No repair jobs yet')).toBeVisible();
  });

  test('of Earlier jobs shows the empty state', async ({ app }) => {
    await app.openSection('Repairs');
    await app.addRepair();
    await app.tapButton('Back');
    await app.addRepair();
    await app.tapButton('1 earlier job');
    await app.repairCards.click();
    await app.deleteRecord();

    await expect(app.getByText('No earlier jobs')).toBeVisible();
  });
});

test.describe('deleting the last card', () => {
  // Tall enough for the virtualized list to mount every sample card.
  test.use({ viewport: { width: 390, height: 1500 } });

  test.beforeEach(async ({ app }) => {
    await app.openApp();
  });

  test('of Warranties leaves the other cards', async ({ app }) => {
    await app.openWarranty('Two-person tent');
    await app.deleteRecord();

    await expect(app.warrantyCards).toHaveCount(8);
    await expect(app.getByText('Two-person tent')).toHaveCount(0);
  });

  test('of Alerts leaves the other cards', async ({ app }) => {
    await app.openSection('Alerts');
    await app.openWarranty('Car battery');
    await app.deleteRecord();

    await expect(app.warrantyCards).toHaveCount(3);
    await expect(app.getByText('Car battery')).toHaveCount(0);
  });

  test('of Search leaves the other cards', async ({ app }) => {
    await app.openSection('Search');
    await app.searchBox.fill('dana');
    await app.repairCards.filter({ hasText: 'Kindle Paperwhite' }).click();
    await app.deleteRecord();

    await expect(app.repairCards).toHaveCount(2);
    await expect(app.getByText('Kindle Paperwhite')).toHaveCount(0);
  });

  test('of Repairs leaves the other cards', async ({ app }) => {
    await app.openRepair('R-0038');
    await app.deleteRecord();

    await expect(app.repairCards).toHaveCount(6);
    await expect(app.repairCards.filter({ hasText: 'R-0038' })).toHaveCount(0);
  });

  test('of Earlier jobs leaves the other card', async ({ app }) => {
    await app.openRepair('R-0042');
    await app.tapButton('2 earlier jobs');
    await app.repairCards.filter({ hasText: 'R-0038' }).click();
    await app.deleteRecord();

    await expect(app.repairCards).toHaveText([/R-0039/]);
  });
});

// Each delete races the old rows' layout events against the new data, so one is not enough.
test('deleting every card in turn throws no error', async ({ app }) => {
  await app.openApp();

  for (let cardCount = 9; cardCount > 0; cardCount--) {
    await expect(app.getByRole('radio', `All, ${cardCount}`)).toBeVisible();
    await app.warrantyCards.first().click();
    await app.deleteRecord();
  }
  await expect(app.getByText('No warranties yet')).toBeVisible();
});

test('a warranty added after Delete all is not hidden by an earlier filter', async ({ app }) => {
  await app.openApp();
  await app.getByRole('radio', /^Expired/).click();
  await app.openSection('Settings');
  await app.deleteAllData();
  await app.openSection('Warranties');
  await app.addWarranty('Kettle', 100);
  await app.tapButton('Back');

  await expect(app.warrantyCards).toHaveText([/Kettle/]);
});

test('a job added after Delete all is not hidden by an earlier stage tab', async ({ app }) => {
  await app.openApp();
  await app.openSection('Repairs');
  await app.getByRole('tab', /^Delivered/).click();
  await app.openSection('Settings');
  await app.deleteAllData();
  await app.openSection('Repairs');
  await app.addRepair();
  await app.tapButton('Back');

  await expect(app.repairCards).toHaveText([/R-0045/]);
});
