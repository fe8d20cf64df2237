import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../native/renderApp';
import { enterText, flushTransitions, openSection, pressButton } from '../native/userActions';
import { createRepair, createWarranty, createWarrantyExpiringIn } from '../support/records';

function getWarrantyCards() {
  return screen.getAllByRole('button', { name: /^In -?\d+,/ });
}

function getProductNames() {
  return getWarrantyCards().map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('a short list', () => {
  beforeEach(() =>
    renderApp({ warranties: [100, -5, 10].map((daysLeft) => createWarrantyExpiringIn(daysLeft)) }),
  );

  it('shows covered warranties by expiry, then expired ones', () => {
    expect(getProductNames()).toEqual(['In 10', 'In 100', 'In -5']);
  });

  it('omits a warranty that was deleted while the list was covered', async () => {
    await pressButton(/^In 10,/);
    await pressButton('Delete');

    await pressButton('Delete');

    // FlashList recycles cells, so after an update the tree order is not the visual order.
    expect(getProductNames().sort()).toEqual(['In -5', 'In 100']);
  });

  it('omits active warranties in Alerts', async () => {
    await openSection('Alerts');

    expect(getProductNames()).toEqual(['In 10', 'In -5']);
  });
});

describe('a list of 300 warranties', () => {
  beforeEach(() =>
    renderApp({
      warranties: Array.from({ length: 300 }, (_, index) => createWarrantyExpiringIn(index)),
    }),
  );

  it('mounts only the cards near the viewport', () => {
    expect(getWarrantyCards().length).toBeLessThan(20);
  });

  it('mounts later cards after a scroll', async () => {
    // Every row is 120 points high in Jest, so this offset is at index 100.
    fireEvent.scroll(getWarrantyCards()[0], {
      nativeEvent: {
        contentOffset: { x: 0, y: 12_000 },
        contentSize: { width: 390, height: 36_000 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });
    await flushTransitions();

    expect(getProductNames()).toContain('In 100');
  });
});

describe('search results', () => {
  it('show warranty and repair cards in one list', async () => {
    await renderApp({
      warranties: [createWarranty({ productName: 'Floor lamp' })],
      repairs: [createRepair({ itemDescription: 'Desk lamp' })],
    });
    await openSection('Search');

    await enterText('Search warranties and repairs', 'lamp');

    expect(screen.getByRole('button', { name: /^Floor lamp/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^R-0001.*Desk lamp/ })).toBeOnTheScreen();
  });
});
