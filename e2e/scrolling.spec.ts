import type { Locator, Page } from '@playwright/test';

import { waitForAnimations } from './support/animations';
import { expect, test } from './support/test';

// About six cards fit in the viewport. The rest is the list's overscan and recycling pool.
const MAX_MOUNTED_CARD_COUNT = 50;

/** Returns the label and position of each card in the viewport, from top to bottom. */
function getCardsInViewport(cards: Locator) {
  return cards.evaluateAll((elements) =>
    elements
      .map((card) => ({
        label: card.ariaLabel!,
        top: Math.round(card.getBoundingClientRect().top),
      }))
      .filter(({ top }) => top > 0 && top < window.innerHeight)
      .sort((a, b) => a.top - b.top),
  );
}

/** Scrolls down by `distance` points and waits until other cards fill the viewport. */
async function scrollList(page: Page, cards: Locator, distance: number) {
  await cards.first().waitFor();
  // A drawer that is still closing would receive the wheel event.
  await waitForAnimations(page);
  const previousCards = await getCardsInViewport(cards);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
  await expect(async () => {
    const currentCards = await getCardsInViewport(cards);
    expect(currentCards.length).toBeGreaterThan(3);
    expect(currentCards).not.toEqual(previousCards);
  }).toPass({ timeout: 15_000 });
  await waitForAnimations(page);
}

test.beforeEach(async ({ app }) => {
  await app.openApp('?data=large');
});

for (const { section, cardTestId } of [
  { section: 'Warranties', cardTestId: 'warranty-card' },
  { section: 'Repairs', cardTestId: 'repair-card' },
] as const) {
  test(`${section} mounts a bounded number of its 10,000 cards while scrolling`, async ({
    app,
    page,
  }) => {
    await app.openSection(section);

    for (const distance of [1_000, 2_000, 4_000, 8_000, 8_000]) {
      await scrollList(page, app.getByTestId(cardTestId), distance);
      expect(await page.getByTestId(cardTestId).count()).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
    }
  });

  test(`${section} keeps its scroll position after a visit to a detail`, async ({ app, page }) => {
    const cards = app.getByTestId(cardTestId);
    await app.openSection(section);
    await scrollList(page, cards, 5_000);
    const expectedCards = await getCardsInViewport(cards);

    // The third card is clear of the header, so tapping it does not scroll the list.
    await app.tapButton(expectedCards[2]!.label);
    await app.tapButton('Back');

    await expect.poll(() => getCardsInViewport(cards)).toEqual(expectedCards);
  });
}

test('the list shows cards after each long scrollbar jump', async ({ app, page }) => {
  // These offsets fall between the rows that FlashList has positioned and those it has estimated.
  for (const distance of [1_000, 5_000, 100_000, 30_000, 30_000]) {
    await scrollList(page, app.warrantyCards, distance);
    expect(await getCardsInViewport(app.warrantyCards)).not.toEqual([]);
  }
});

test('a hidden list mounts a bounded number of its 10,000 cards', async ({ app, page }) => {
  await app.warrantyCards.first().click();
  await app.getButton('Start repair').waitFor();
  await waitForAnimations(page);

  expect(await page.getByTestId('warranty-card').count()).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});
