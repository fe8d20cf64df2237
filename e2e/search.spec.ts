import { waitForAnimations } from './support/animations';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp();
});

test.describe('the search box takes focus', () => {
  // The drawer could take the focus back while it closes.
  test.use({ reducedMotion: 'no-preference' });

  test('on arrival from the header button', async ({ app }) => {
    await app.tapButton('Search');

    await expect(app.searchBox).toBeFocused();
  });

  test('on arrival from the drawer', async ({ app, page }) => {
    await app.openSection('Search');
    await waitForAnimations(page);

    await expect(app.searchBox).toBeFocused();
  });
});

test.describe('a query', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton('Search');
  });

  test('survives a visit to a result', async ({ app }) => {
    await app.searchBox.fill('makita');
    await app.openWarranty('Cordless drill');
    await app.tapButton('Back');

    await expect(app.searchBox).toHaveValue('makita');
    await expect(app.warrantyCards).toHaveText([/Cordless drill/]);
  });

  test('groups its results under Warranties and Repairs', async ({ app }) => {
    await app.searchBox.fill('88a');

    await expect(app.getByRole('main').getByRole('heading')).toHaveText(['Warranties', 'Repairs']);
  });

  test('shows the matched field and highlights the match', async ({ app }) => {
    await app.searchBox.fill('88a');

    await expect(app.warrantyCards).toContainText(/Serial.* SN-88A/);
    await expect(app.warrantyCards.getByTestId('match')).toHaveText('88A');
    await expect(app.warrantyCards.getByTestId('match')).not.toHaveCSS(
      'background-color',
      'rgba(0, 0, 0, 0)',
    );
  });

  test('without accents highlights the accented name', async ({ app }) => {
    await app.searchBox.fill('etagere');

    await expect(app.warrantyCards.getByTestId('match')).toHaveText('Étagère');
  });

  test('without results shows Nothing matches', async ({ app }) => {
    await app.searchBox.fill('*');

    await expect(app.getByText('Nothing matches')).toBeVisible();
  });
});
