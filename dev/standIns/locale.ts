import type { DeviceLocale } from '@/domain/countries';

export function readBrowserLocale(): DeviceLocale {
  // On Linux the browser can pass on a system locale such as en-US@posix.
  const languageTag = navigator.language.replace(/@.*/, '');
  const parts = new Intl.NumberFormat(languageTag).formatToParts(0.5);
  return {
    languageTag,
    region: new Intl.Locale(languageTag).maximize().region ?? null,
    decimalSeparator: parts.find(({ type }) => type === 'decimal')?.value ?? '.',
    uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions()
      .hour12,
  };
}
