import { act, screen } from '@testing-library/react-native';

import { FakeScheduler } from '../fakes/scheduler';
import { renderApp } from '../native/renderApp';
import { enterText, flushTransitions, openSection, pressButton } from '../native/userActions';
import { createWarranty } from '../support/records';

const kettle = createWarranty({ productName: 'Kettle' });
const drill = createWarranty({ productName: 'Drill' });

let scheduler: FakeScheduler;

async function tapReminder(warrantyId: string) {
  act(() => scheduler.tap(warrantyId));
  await flushTransitions();
}

beforeEach(async () => {
  scheduler = new FakeScheduler();
  await renderApp({ warranties: [kettle, drill], services: { scheduler } });
});

describe('a tap on a reminder', () => {
  it('opens the warranty from another section', async () => {
    await openSection('Repairs');

    await tapReminder(kettle.id);

    expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
  });

  it('shows the warranty when the drawer was open', async () => {
    await pressButton('Open menu');

    await tapReminder(kettle.id);

    expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
  });

  it('explains that a deleted warranty no longer exists', async () => {
    await tapReminder('deleted-id');

    expect(
      screen.getByRole('heading', { name: 'This warranty no longer exists' }),
    ).toBeOnTheScreen();
  });

  it('preserves the input of an open form', async () => {
    await pressButton('Add warranty');
    await enterText('Product name', 'Toaster');

    await tapReminder(kettle.id);
    await pressButton('Back');

    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Toaster');
  });
});

// On iOS, a Modal stays on top of a pushed screen and would appear to refer to its record.
describe("a tap on a reminder while another record's delete dialog is open", () => {
  beforeEach(async () => {
    await pressButton(/^Drill/);
    await pressButton('Delete');
    await tapReminder(kettle.id);
  });

  it('does not open the warranty below the dialog', () => {
    expect(screen.getByRole('heading', { name: 'Delete this warranty?' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Kettle' })).not.toBeOnTheScreen();
  });

  it.each(['Cancel', 'Delete'])('opens the warranty after "%s"', async (buttonName) => {
    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
  });
});
