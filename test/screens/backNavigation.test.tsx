import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { describeOnPlatform } from '../native/platform';
import { renderApp, renderRepairDetail } from '../native/renderApp';
import { performEscapeGesture, pressAndroidBack, swipeBackOnIos } from '../native/systemEvents';
import { enterText, pressButton } from '../native/userActions';

describe("leaving a form with Android's back button or the iOS back gesture", () => {
  const navigateBack = Platform.OS === 'ios' ? swipeBackOnIos : pressAndroidBack;

  beforeEach(async () => {
    await renderApp();
    await pressButton('Add warranty');
  });

  it('closes an unchanged form without a confirmation', async () => {
    await navigateBack();

    expect(screen.getByRole('heading', { name: 'No warranties yet' })).toBeOnTheScreen();
  });

  it('asks for a confirmation when the form has changes', async () => {
    await enterText('Product name', 'Kettle');

    await navigateBack();

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('keeps the input after "Keep editing"', async () => {
    await enterText('Product name', 'Kettle');
    await navigateBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Kettle');
  });

  it('closes the form after "Discard"', async () => {
    await enterText('Product name', 'Kettle');
    await navigateBack();

    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'No warranties yet' })).toBeOnTheScreen();
  });
});

describeOnPlatform('android', "Android's back button", () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');

  it('closes a sheet and stays on its screen', async () => {
    await renderRepairDetail();
    await pressButton('Advance stage');

    await pressAndroidBack();

    expect(screen.queryByRole('heading', { name: 'Move to Inspection?' })).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'R-0001' })).toBeOnTheScreen();
  });

  it('keeps a changed form when it is pressed twice', async () => {
    await renderApp();
    await pressButton('Add warranty');
    await enterText('Product name', 'Kettle');

    await pressAndroidBack();
    await pressAndroidBack();

    expect(screen.queryByRole('heading', { name: 'Discard changes?' })).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Kettle');
  });

  it('closes the drawer without exiting the app', async () => {
    await renderApp();
    await pressButton('Open menu');

    await pressAndroidBack();

    expect(screen.queryByRole('button', { name: 'Settings' })).not.toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });

  it('exits the app from the start screen', async () => {
    await renderApp();

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', "VoiceOver's escape gesture", () => {
  it('closes a sheet', async () => {
    await renderRepairDetail();
    await pressButton('Advance stage');

    await performEscapeGesture();

    expect(screen.queryByRole('heading', { name: 'Move to Inspection?' })).not.toBeOnTheScreen();
  });
});
