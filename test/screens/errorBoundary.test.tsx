import { screen } from '@testing-library/react-native';

import { FakeFiles } from '../fakes/files';
import { renderApp } from '../native/renderApp';
import { pressButton } from '../native/userActions';
import { createWarranty } from '../support/records';

function ThrowingInput(): never {
  throw new Error('Render failed');
}

let files: FakeFiles;

describe('after a render error', () => {
  beforeEach(async () => {
    files = new FakeFiles();
    await renderApp({
      warranties: [createWarranty({ productName: 'Kettle' })],
      services: { files, DateTimeInput: ThrowingInput },
    });
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    await pressButton('Add warranty');
  });

  it('the error screen replaces the app', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('"Try again" returns to the list with its records', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Kettle/ })).toBeOnTheScreen();
  });

  it('the records can be exported', async () => {
    await pressButton('Export what can be read');

    expect(JSON.parse(files.shared[0].text).warranties).toMatchObject([{ productName: 'Kettle' }]);
  });
});
