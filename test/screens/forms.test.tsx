import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getKeyboardPadding, hideKeyboard, showKeyboard } from '../native/keyboard';
import { renderApp, renderRepairDetail } from '../native/renderApp';
import { pressButton } from '../native/userActions';

const KEYBOARD_HEIGHT = 300;

describe('a form screen', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Add warranty');
  });

  it('moves Save above the keyboard', async () => {
    await showKeyboard(KEYBOARD_HEIGHT);

    expect(getKeyboardPadding('Save')).toBe(KEYBOARD_HEIGHT);
  });

  it('moves Save back when the keyboard hides', async () => {
    await showKeyboard(KEYBOARD_HEIGHT);

    await hideKeyboard();

    expect(getKeyboardPadding('Save')).toBe(0);
  });

  it('announces a field error to the screen reader', async () => {
    await pressButton('Save');

    const [firstError] = screen.getAllByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      firstError.props.children,
    );
  });
});

describe('a sheet with a text field', () => {
  it('moves its confirm button above the keyboard', async () => {
    await renderRepairDetail();
    await pressButton('Advance stage');

    await showKeyboard(KEYBOARD_HEIGHT);

    expect(getKeyboardPadding('Move to Inspection')).toBe(KEYBOARD_HEIGHT);
  });
});
