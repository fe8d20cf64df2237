import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { openDateDialog, openTimeDialog } from '../native/mocks/androidPickers';
import { getNativeView } from '../native/nativeViews';
import { changeIosDateTimePicker, pickDateTime } from '../native/pickers';
import { describeOnPlatform } from '../native/platform';
import { renderApp } from '../native/renderApp';
import { openSection, pressButton } from '../native/userActions';
import { GERMAN_LOCALE, TODAY, US_LOCALE } from '../support/records';

function getTimestampToday(time: string) {
  return new Date(`${TODAY}T${time}`).getTime();
}

function getFieldText(label: string) {
  return screen.getByRole('button', { name: label }).props.accessibilityValue.text;
}

describe('date input', () => {
  beforeEach(async () => {
    await renderApp({ settings: { theme: 'dark' } });
    await pressButton('Add warranty');
  });

  it.each(['00:05', '23:55'])('uses the local date of a value picked at %s', async (time) => {
    await pickDateTime('date', 'Purchase date', new Date(`2024-02-29T${time}`));

    expect(getFieldText('Purchase date')).toBe('29 Feb 2024');
  });

  it('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Purchase date');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  describeOnPlatform('android', 'on Android', () => {
    it('opens a dialog at noon today, with the end of today as the maximum', async () => {
      await pressButton('Purchase date');

      expect(openDateDialog.mock.lastCall?.[0]).toMatchObject({
        value: getTimestampToday('12:00'),
        maximumDate: getTimestampToday('23:59'),
      });
    });

    it('stays empty when the dialog is cancelled', async () => {
      openDateDialog.mockResolvedValueOnce({ action: 'dismissedAction' });

      await pressButton('Purchase date');

      expect(getFieldText('Purchase date')).toBe('Choose a date');
    });
  });

  describeOnPlatform('ios', 'on iOS', () => {
    it('opens a calendar at noon today, with the end of today as the maximum', async () => {
      await pressButton('Purchase date');

      expect(getNativeView('RNDateTimePicker').props).toMatchObject({
        date: getTimestampToday('12:00'),
        maximumDate: getTimestampToday('23:59'),
      });
    });

    it("passes the app's theme to the calendar", async () => {
      await pressButton('Purchase date');

      expect(getNativeView('RNDateTimePicker')).toHaveProp('themeVariant', 'dark');
    });

    it('selects today when Done is pressed without a change', async () => {
      await pressButton('Purchase date');

      await pressButton('Done');

      expect(getFieldText('Purchase date')).toBe('7 Jan 2027');
    });

    it('discards the selected date on Cancel', async () => {
      await pressButton('Purchase date');
      await changeIosDateTimePicker(new Date('2024-02-29T12:00'));

      await pressButton('Cancel');

      expect(getFieldText('Purchase date')).toBe('Choose a date');
    });
  });
});

describe('time input', () => {
  async function renderSettings(locale = US_LOCALE) {
    await renderApp({ services: { readLocale: () => locale } });
    await openSection('Settings');
  }

  it('shows the picked time', async () => {
    await renderSettings();

    await pickDateTime('time', 'Reminder time', new Date(`${TODAY}T18:45`));

    expect(getFieldText('Reminder time')).toBe('6:45 PM');
  });

  describeOnPlatform('android', 'on Android', () => {
    it("opens a dialog at the stored time on today's date", async () => {
      await renderSettings();

      await pressButton('Reminder time');

      expect(openTimeDialog.mock.lastCall?.[0].value).toBe(getTimestampToday('09:00'));
    });

    it.each([US_LOCALE, GERMAN_LOCALE])('uses the clock format of $languageTag', async (locale) => {
      await renderSettings(locale);

      await pressButton('Reminder time');

      expect(openTimeDialog.mock.lastCall?.[0].is24Hour).toBe(locale.uses24HourClock);
    });
  });

  describeOnPlatform('ios', 'on iOS', () => {
    it("opens a wheel at the stored time on today's date", async () => {
      await renderSettings();

      await pressButton('Reminder time');

      expect(getNativeView('RNDateTimePicker').props).toMatchObject({
        displayIOS: 'spinner',
        date: getTimestampToday('09:00'),
      });
    });
  });
});
