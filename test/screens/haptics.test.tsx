import { screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { FakeStorage } from '../fakes/storage';
import { renderRepairDetail } from '../native/renderApp';
import { enterText, pressButton } from '../native/userActions';

let storage: FakeStorage;

async function advanceStage() {
  await pressButton('Advance stage');
  await pressButton('Move to Inspection');
}

beforeEach(async () => {
  ({ storage } = await renderRepairDetail());
});

describe('haptic feedback', () => {
  it('plays once after a stage move', async () => {
    await advanceStage();

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([[NotificationFeedbackType.Success]]);
  });

  it('does not play when the move cannot be saved', async () => {
    storage.rejectsWrites = true;

    await advanceStage();

    expect(screen.getByRole('alert', { name: "Couldn't save. Try again" })).toBeOnTheScreen();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('does not play for a note', async () => {
    await pressButton('Add note');
    await enterText('Note', 'Called the supplier');

    await pressButton('Save note');

    expect(screen.getByText('Note added')).toBeOnTheScreen();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('does not fail the move on a phone without haptics', async () => {
    jest.mocked(notificationAsync).mockRejectedValueOnce(new Error('Haptics are unavailable'));

    await advanceStage();

    expect(screen.getByText('Moved to Inspection')).toBeOnTheScreen();
  });
});
