import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../native/renderApp';
import { returnToForeground } from '../native/systemEvents';
import { openSection } from '../native/userActions';
import { createWarrantyExpiringIn, GERMAN_LOCALE, TODAY, US_LOCALE } from '../support/records';

describe('returning to the foreground', () => {
  it('recomputes the status for the new date', async () => {
    await renderApp({ warranties: [createWarrantyExpiringIn(31, { productName: 'Kettle' })] });
    expect(screen.getByRole('button', { name: /^Kettle.*Active/ })).toBeOnTheScreen();

    jest.setSystemTime(new Date('2027-01-08T12:00'));
    await returnToForeground();

    expect(screen.getByRole('button', { name: /^Kettle.*Expiring soon/ })).toBeOnTheScreen();
  });

  it('applies a changed clock format', async () => {
    const readLocale = jest.fn(() => US_LOCALE);
    await renderApp({ services: { readLocale } });
    await openSection('Settings');

    readLocale.mockReturnValue(GERMAN_LOCALE);
    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Reminder time' })).toHaveAccessibilityValue({
      text: '09:00',
    });
  });
});

describe('staying in the foreground', () => {
  it('recomputes the status at midnight', async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:30`));
    await renderApp({ warranties: [createWarrantyExpiringIn(0, { productName: 'Kettle' })] });
    expect(screen.getByRole('button', { name: /^Kettle.*Ends today/ })).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByRole('button', { name: /^Kettle.*Expired/ })).toBeOnTheScreen();
  });
});
