import { recordOpenedUrls, recordSharedTexts } from '../support/externalApps';
import { expect, test } from '../support/test';
import { SPECIAL_CHARACTER_TEXT } from '../support/testData';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openRepair('R-0042');
});

test('Call customer opens the dialer with the E.164 number', async ({ app, page }) => {
  const getOpenedUrls = await recordOpenedUrls(page);
  await app.tapButton('Call customer');

  await expect.poll(getOpenedUrls).toEqual(['tel:+14155550132']);
});

test('the message suits the stage and names the item and ticket', async ({ app }) => {
  await app.tapButton('Message');

  await expect(app.getField('Message')).toHaveValue(
    "Hello Dana Example, we are repairing your Pixel 9 Pro GR83Y (ticket R-0042) and will tell you when it's ready.",
  );
});

test('the Ready for pickup message can be copied', async ({ app }) => {
  await app.tapButton('Message');
  await app.getByRole('radio', 'Ready for pickup').click();
  await app.closeDialog('Copy');

  expect(await app.readClipboard()).toBe(
    'Hello Dana Example, your Pixel 9 Pro GR83Y (ticket R-0042) is ready for pickup.',
  );
});

test('an edited message goes to the share sheet', async ({ app, page }) => {
  const getSharedTexts = await recordSharedTexts(page);
  await app.tapButton('Message');
  await app.getField('Message').fill('We close at five today.');
  await app.tapButton('Share');

  await expect.poll(getSharedTexts).toEqual(['We close at five today.']);
});

test('special characters in a name reach the SMS app literally', async ({ app, page }) => {
  const getOpenedUrls = await recordOpenedUrls(page);
  await app.tapButton('Edit');
  await app.fillForm({ 'Customer name': SPECIAL_CHARACTER_TEXT });
  await app.saveForm();
  await app.tapButton('Message');
  const message = await app.getField('Message').inputValue();
  expect(message).toContain(`Hello ${SPECIAL_CHARACTER_TEXT},`);

  await app.tapButton('Open in SMS app');
  await expect.poll(getOpenedUrls).toHaveLength(1);
  const [smsUrl] = await getOpenedUrls();
  const { pathname, searchParams } = new URL(smsUrl!);
  expect(pathname).toBe('+14155550132');
  expect([...searchParams]).toEqual([['body', message]]);
});
