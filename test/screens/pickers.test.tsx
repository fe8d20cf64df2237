import { screen } from '@testing-library/react-native';
import { Keyboard, Platform, processColor } from 'react-native';

import { DARK } from '@/theme/palettes';

import { getItemPicker, selectPickerItem } from '../native/pickers';
import { describeOnPlatform } from '../native/platform';
import { renderApp } from '../native/renderApp';
import { enterText, openSection, pressButton, pressControl } from '../native/userActions';
import { createWarranty } from '../support/records';

describe('category picker', () => {
  beforeEach(async () => {
    await renderApp({ settings: { theme: 'dark' } });
    await pressButton('Add warranty');
  });

  describeOnPlatform('ios', 'as a wheel in a sheet', () => {
    it('applies the selected item on Done', async () => {
      await pressButton('Category');
      await selectPickerItem('Tool');

      await pressButton('Done');

      expect(screen.getByRole('button', { name: 'Category' })).toHaveAccessibilityValue({
        text: 'Tool',
      });
    });

    it('discards the selected item on Cancel', async () => {
      await pressButton('Category');
      await selectPickerItem('Tool');

      await pressButton('Cancel');

      expect(screen.getByRole('button', { name: 'Category' })).not.toHaveAccessibilityValue({
        text: 'Tool',
      });
    });

    it("uses the dark theme's text color", async () => {
      await pressButton('Category');

      expect(getItemPicker().props.items[0].textColor).toBe(processColor(DARK.text));
    });
  });

  describeOnPlatform('android', 'as a native dialog', () => {
    it('applies the selected item immediately', async () => {
      await selectPickerItem('Tool');

      const { items, selected } = screen.getByLabelText('Category').props;
      expect(items[selected].label).toBe('Tool');
    });

    it("uses the dark theme's text and background colors", () => {
      expect(getItemPicker().props.items[0]).toMatchObject({
        color: processColor(DARK.text),
        style: { backgroundColor: processColor(DARK.card) },
      });
    });
  });
});

describe('warranty picker with 80 warranties', () => {
  beforeEach(async () => {
    const warranties = Array.from({ length: 80 }, (_, index) =>
      createWarranty({ productName: `Item ${100 + index}` }),
    );
    await renderApp({ warranties });
    await openSection('Repairs');
    await pressButton('Add repair');
  });

  it('passes "None" and only 50 warranties to the native picker', async () => {
    await pressButton('Linked warranty');

    expect(getItemPicker().props.items).toHaveLength(51);
  });

  it('links a warranty that is found by name', async () => {
    await pressButton('Linked warranty');
    await enterText('Find', 'item 179');

    await (Platform.OS === 'ios' ? pressButton('Done') : pressControl('radio', /^Item 179/));

    expect(screen.getByRole('button', { name: 'Linked warranty' })).toHaveAccessibilityValue({
      text: 'Item 179',
    });
  });

  it('dismisses the keyboard when the sheet opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Linked warranty');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
