import type { Page } from '@playwright/test';

/** Cancels navigations such as `tel:` and `sms:`. The returned function lists their URLs. */
export async function recordOpenedUrls(page: Page) {
  const urlsHandle = await page.evaluateHandle(() => {
    const urls: string[] = [];
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });
  return () => urlsHandle.jsonValue();
}

/** Stubs the share sheet. The returned function lists the texts that it received. */
export async function recordSharedTexts(page: Page) {
  const textsHandle = await page.evaluateHandle(() => {
    const texts: (string | undefined)[] = [];
    navigator.share = async (data) => {
      texts.push(data?.text);
    };
    return texts;
  });
  return () => textsHandle.jsonValue();
}
