import { fireEvent, screen } from '@testing-library/react-native';

import { FakePrinter } from '../fakes/files';
import { getNativeView } from '../native/nativeViews';
import { describeOnPlatform } from '../native/platform';
import { renderRepairDetail } from '../native/renderApp';
import { flushTransitions, pressButton } from '../native/userActions';

const SHEET_TITLE = 'Slip for R-0001';

let printer: FakePrinter;

beforeEach(async () => {
  printer = new FakePrinter();
  await renderRepairDetail({ printer });
  await pressButton('Print slip');
});

describe('slip sheet', () => {
  it('shares a PDF that is named after the ticket', async () => {
    await pressButton('Share PDF');

    expect(printer.pdfs).toEqual([
      { name: 'R-0001.pdf', html: expect.stringContaining('Dana Example') },
    ]);
  });

  it('prints on a retry after a failure', async () => {
    jest.spyOn(printer, 'print').mockRejectedValueOnce(new Error('Print job failed'));
    await pressButton('Print');
    expect(screen.getByRole('alert', { name: /^Couldn't print/ })).toBeOnTheScreen();

    await pressButton('Print');

    expect(printer.printed).toEqual([expect.stringContaining('R-0001')]);
  });

  // If a Modal unmounts while it presents a system sheet, UIKit dismisses only the system sheet.
  // The empty Modal then stays on screen and blocks all input.
  describeOnPlatform('ios', 'below a system sheet', () => {
    it('stays open after the share call resolves', async () => {
      // expo-sharing also resolves when the user cancels an activity and the share sheet stays open.
      await pressButton('Share PDF');

      expect(screen.getByRole('heading', { name: SHEET_TITLE })).toBeOnTheScreen();
    });

    it('ignores a close request while the PDF is being prepared', async () => {
      jest.spyOn(printer, 'sharePdf').mockReturnValueOnce(new Promise(() => undefined));
      await pressButton('Share PDF');

      fireEvent(getNativeView('Modal'), 'requestClose');
      await flushTransitions();

      expect(screen.getByRole('heading', { name: SHEET_TITLE })).toBeOnTheScreen();
    });
  });
});
