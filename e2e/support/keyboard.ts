import type { Locator } from '@playwright/test';

const MAX_TAB_PRESSES = 60;

/** Presses Tab until `control` has focus. Throws if it is not in the tab order. */
export async function focusWithTab(control: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} did not get focus after ${MAX_TAB_PRESSES} Tab presses`);
}

export async function activateControl(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await focusWithTab(control);
  await control.page().keyboard.press(key);
}

export async function typeIntoField(field: Locator, text: string) {
  await focusWithTab(field);
  await field.page().keyboard.type(text);
}
