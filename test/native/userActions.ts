import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { queryOpenModal } from './nativeViews';

/** Longer than a sheet's animation and the period in which a detail footer ignores presses. */
const TRANSITION_DURATION_MS = 500;

/** Runs pending promises, then the timers that the resulting render started. */
export async function flushTransitions() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

/** An open Modal blocks input to the screen below it. */
function getInteractiveLayer() {
  const modal = queryOpenModal();
  return modal ? within(modal) : screen;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(getInteractiveLayer().getByRole(role, { name }));
  await flushTransitions();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(getInteractiveLayer().getByLabelText(label), text);
  await flushTransitions();
}

export async function openSection(name: string) {
  await pressButton('Open menu');
  // The label of a drawer entry can end with a count.
  await pressButton(new RegExp(`^${name}`));
}
