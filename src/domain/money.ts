import type { Conventions, Currency } from './countries';
import type { Reading } from './fields';
import { counted, numberText, plain } from './text';

export const HIGHEST_COST = 999_999_999;
export const COST_RANGE_PROBLEM = `Enter an amount from 0 to ${numberText(HIGHEST_COST)}.`;
/** No currency has more. */
export const MOST_DECIMALS = 3;

/** Ungrouped, in thousands, or in lakhs and crores, with one mark throughout. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([., '])\d{3}(\2\d{3})*|[1-9]\d?([., '])(\d\d\4)+\d{3})$/;

function normalizeText(text: string): string {
  return plain(text).normalize('NFKC').toLowerCase();
}

/** A dot after an abbreviation belongs to it: `Rs.50` is 50, whereas `$.50` is 0.5. */
function removeCurrencySign(text: string, sign: string): string {
  const isAbbreviation = /[\p{L}\p{M}/]$/u.test(sign);
  const hasTrailingDot = isAbbreviation && text.includes(`${sign}.`);
  return text.replace(hasTrailingDot ? `${sign}.` : sign, ' ');
}

function extractAmount(input: string, { signs }: Currency): string {
  return signs
    .map(normalizeText)
    .reduce(removeCurrencySign, normalizeText(input))
    .replace(/\u066b/g, '.')
    .replace(/\u066c|\s+/g, ' ')
    .trim()
    .replace(/[.,]-$/, '');
}

function splitAtDecimal(amount: string, decimalSeparator: string): [string, string] {
  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  if (!mark || whole.includes(mark)) return [amount, ''];
  // Only 1.000 and 1,000 can be read both ways, and there the device's habit decides.
  const isGrouping = mark !== decimalSeparator && WHOLE_PART.test(amount);
  return isGrouping ? [amount, ''] : [whole, fraction];
}

export function readCost(typed: string, conventions: Conventions): Reading<number | null> {
  const { currency, decimalSeparator } = conventions;
  const amount = extractAmount(typed, currency);
  if (amount === '') return { value: null };
  if (amount.startsWith('-')) return { problem: COST_RANGE_PROBLEM };

  const [whole, fraction] = splitAtDecimal(amount, decimalSeparator);
  if (!WHOLE_PART.test(whole) || whole + fraction === '') {
    const example = costInputText(currency.decimals > 0 ? 12.5 : 1250, conventions);
    return { problem: `Enter an amount in ${currency.code}, such as ${example}.` };
  }
  if (fraction.length > currency.decimals) {
    const allowed =
      currency.decimals > 0 ? `at most ${counted(currency.decimals, 'decimal')}` : 'no decimals';
    return { problem: `An amount in ${currency.code} has ${allowed}.` };
  }
  const value = Number(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  return value <= HIGHEST_COST ? { value } : { problem: COST_RANGE_PROBLEM };
}

/** A cost from before a change of country may have more decimals than today's currency. */
function decimalsToShow(cost: number, currency: Currency): number {
  return Math.max(currency.decimals, String(cost).split('.')[1]?.length ?? 0);
}

export function costInputText(cost: number | null, conventions: Conventions): string {
  if (cost === null) return '';
  const decimals = Number.isInteger(cost) ? 0 : decimalsToShow(cost, conventions.currency);
  return cost.toFixed(decimals).replace('.', conventions.decimalSeparator);
}

export function costText(cost: number, { currency, languageTag }: Conventions): string {
  const decimals = decimalsToShow(cost, currency);
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currency.code,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(cost);
}
