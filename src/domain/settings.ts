import { z } from 'zod';

import { isKnownCountry } from './countries';
import { textField, wholeNumberField, type Field } from './fields';
import { THEME_CHOICES, type Settings, type Shop } from './model';
import { numberText, plain } from './text';

export const SOON_WINDOW = { min: 7, max: 90 } as const;
export const SHOP_LIMITS = { shopName: 60, shopPhone: 40, shopTerms: 600 } as const;
const HIGHEST_TYPED_TICKET = 999_999_999;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  soonWindowDays: 30,
  reminderTime: '09:00',
  notificationsEnabled: true,
  nextTicketSeq: 1,
  country: null,
  shopName: '',
  shopPhone: '',
  shopTerms: '',
};

export const soonWindowField = wholeNumberField(
  SOON_WINDOW,
  `Enter a whole number from ${SOON_WINDOW.min} to ${SOON_WINDOW.max}.`,
);

const shopFields = {
  shopName: textField(SHOP_LIMITS.shopName),
  shopPhone: textField(SHOP_LIMITS.shopPhone),
  shopTerms: textField(SHOP_LIMITS.shopTerms),
};

export const settingsSchema: z.ZodType<Settings> = z.object({
  theme: z.enum(THEME_CHOICES),
  soonWindowDays: soonWindowField,
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 09:00.'),
  notificationsEnabled: z.boolean(),
  nextTicketSeq: wholeNumberField({ min: 1, max: Infinity }, 'Use a whole number from 1.'),
  country: z.custom<Settings['country']>(
    (code) => code === null || isKnownCountry(code),
    'Use a two-letter country code such as US.',
  ),
  ...shopFields,
});

export type ShopDetails = Shop & Pick<Settings, 'nextTicketSeq'>;
export type ShopFormValues = Record<keyof ShopDetails, string>;

export function shopFormSchema(nextTicketSeq: number): Field<ShopDetails, ShopFormValues> {
  const max = Math.max(nextTicketSeq, HIGHEST_TYPED_TICKET);
  return z.object({
    ...shopFields,
    nextTicketSeq: z
      .string()
      // People copy the number as their book or the last slip shows it: R-0500 or 1,500.
      .transform((typed): string | number =>
        plain(typed).replace(/^\s*R-?|[,.\s](?=\d{3}(\D|$))/gi, ''),
      )
      .pipe(wholeNumberField({ min: 0, max }, `Enter a whole number up to ${numberText(max)}.`))
      .refine(
        (next) => next >= nextTicketSeq,
        `Enter ${nextTicketSeq} or higher. Ticket numbers are never reused.`,
      ),
  });
}
