import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/test';
import { REQUIRED_REPAIR_FIELDS } from '../support/testData';

const COVERING_SCREEN_COUNT = 3;

async function returnToForm(app: AppDriver) {
  for (let index = 0; index < COVERING_SCREEN_COUNT; index++) await app.tapButton('Back');
}

// Leaves a changed edit form of R-0045 in the stack, with the detail of the same job on top.
test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openWarranty('Pixel 9 Pro');
  await app.tapButton('Start repair');
  await app.fillForm(REQUIRED_REPAIR_FIELDS);
  await app.saveForm();
  await app.tapButton('Edit');
  await app.fillForm({ Notes: 'Typed in the covered form' });
  await app.tapButton(/In before as R-0042/);
  await app.tapButton(/^Linked warranty/);
  await app.repairCards.filter({ hasText: 'R-0045' }).click();
});

test.describe('after the job is edited in a second form', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton('Edit');
    await app.fillForm({ 'Estimated cost': '250' });
    await app.saveForm();
    await returnToForm(app);
  });

  test('saving the covered form keeps both edits', async ({ app }) => {
    await app.saveForm();

    await expect(app.getByText('$250.00')).toBeVisible();
    await expect(app.getByText('Typed in the covered form')).toBeVisible();
  });

  test('leaving the covered form still asks for confirmation', async ({ app }) => {
    await app.tapButton('Cancel');

    await expect(app.dialog).toContainText('Discard changes?');
  });
});

test('the covered form states that its job was deleted', async ({ app }) => {
  await app.deleteRecord();
  await app.tapButton('Back');
  await app.tapButton('Back');

  await expect(app.getByRole('alert')).toContainText('This job was deleted');
});

test.describe('choosing a section in the permanent drawer', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.setViewportSize({ width: 1280, height: 844 });
    await app.getByTestId('drawer-alerts').click();
  });

  test('shows the covered form after "Keep editing"', async ({ app }) => {
    await app.closeDialog('Keep editing');

    await expect(app.getField('Notes')).toHaveValue('Typed in the covered form');
  });

  test('opens the section after "Discard"', async ({ app }) => {
    await app.closeDialog('Discard');

    await expect(app.getByRole('heading', 'Alerts')).toBeVisible();
  });
});
