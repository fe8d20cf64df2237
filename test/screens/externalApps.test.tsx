import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { renderApp, renderRepairDetail } from '../native/renderApp';
import { enterText, pressButton } from '../native/userActions';
import { createWarranty } from '../support/records';

const openShareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

describe('"Call customer"', () => {
  beforeEach(() => renderRepairDetail());

  it('opens the dialer with the E.164 number', async () => {
    await pressButton('Call customer');

    expect(openURL).toHaveBeenCalledWith('tel:+14155550132');
  });

  it('offers to copy the number when the dialer cannot open', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    await pressButton('Call customer');

    await pressButton('Copy number');

    expect(setStringAsync).toHaveBeenCalledWith('(415) 555-0132');
  });
});

describe('"Message"', () => {
  const MESSAGE = 'a&body=b #1 50% +🔧\nשלום';
  const ENCODED_MESSAGE =
    'a%26body%3Db%20%231%2050%25%20%2B%F0%9F%94%A7%0A%D7%A9%D7%9C%D7%95%D7%9D';

  beforeEach(async () => {
    await renderRepairDetail();
    await pressButton('Message');
    await enterText('Message', MESSAGE);
  });

  it("opens an sms: link with the platform's separator and an encoded body", async () => {
    await pressButton('Open in SMS app');

    const expectedUrl = Platform.select({
      ios: `sms:+14155550132&body=${ENCODED_MESSAGE}`,
      android: `sms:+14155550132?body=${ENCODED_MESSAGE}`,
    });
    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('shows an error and keeps the text when there is no SMS app', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await pressButton('Open in SMS app');

    expect(screen.getByRole('alert', { name: /^Couldn't open the SMS app/ })).toBeOnTheScreen();
    expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });

  it('passes the unencoded text to the share sheet', async () => {
    await pressButton('Share');

    expect(openShareSheet).toHaveBeenCalledWith({ message: MESSAGE });
  });

  it('shows an error when the share sheet cannot open', async () => {
    openShareSheet.mockRejectedValueOnce(new Error('Failed to open share dialog'));

    await pressButton('Share');

    expect(screen.getByRole('alert', { name: /^Couldn't open the share sheet/ })).toBeOnTheScreen();
  });
});

describe('"Share claim details"', () => {
  it('passes the product and its serial number to the share sheet', async () => {
    await renderApp({
      warranties: [createWarranty({ productName: 'Kettle', serialNumber: 'SN-88A' })],
    });
    await pressButton(/^Kettle/);
    await pressButton('Share claim details');

    await pressButton('Share');

    expect(openShareSheet).toHaveBeenCalledWith({
      message: expect.stringMatching(/Kettle.*SN-88A/s),
    });
  });
});
