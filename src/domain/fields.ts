import { z } from 'zod';

import { isCalendarDate } from './dates';
import type { CalendarDate } from './model';
import { characterCount, counted, numberText, plain } from './text';

/** A value as it was understood, or what to tell the person who typed it. */
export type Reading<T> = { value: T } | { problem: string };

export type Field<Value, Typed = string> = z.ZodType<Value, Typed>;

/** Turns a reader into a zod transform. */
export function readWith<Typed, Value>(
  read: (typed: Typed) => Reading<Value>,
): (typed: Typed, context: z.RefinementCtx) => Value {
  return (typed, context) => {
    const reading = read(typed);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  };
}

export function textField(limit: number, whenBlank?: string): Field<string> {
  return z.string().transform(
    readWith((typed: string): Reading<string> => {
      const value = typed.trim();
      const excess = value.length > limit ? characterCount(value) - limit : 0;
      if (excess > 0) {
        return {
          problem: `Use at most ${numberText(limit)} characters. Remove ${counted(excess, 'character')}.`,
        };
      }
      return whenBlank && plain(value).trim() === '' ? { problem: whenBlank } : { value };
    }),
  );
}

function readWholeNumber(typed: string | number): number | null {
  const digits = plain(String(typed)).trim();
  return /^\d{1,15}$/.test(digits) ? Number(digits) : null;
}

export function wholeNumberField(
  range: { min: number; max: number },
  problem: string,
): Field<number, string | number> {
  return z.union([z.string(), z.number()], problem).transform(
    readWith((typed: string | number): Reading<number> => {
      const value = readWholeNumber(typed);
      return value !== null && value >= range.min && value <= range.max ? { value } : { problem };
    }),
  );
}

/** `today` is null for an import, whose dates may come from a phone with another clock. */
export function pastDateField(name: string, today: CalendarDate | null): Field<CalendarDate> {
  return z.string().transform(
    readWith((typed: string): Reading<CalendarDate> => {
      const value = plain(typed).trim();
      if (value === '') return { problem: `Choose the ${name}.` };
      if (!isCalendarDate(value)) return { problem: 'Use a real date, such as 2024-02-29.' };
      if (today && value > today) return { problem: `The ${name} can't be in the future.` };
      return { value };
    }),
  );
}

/** After a flight west, a date that is already stored can be tomorrow. It must not block an edit. */
export function latestAllowed(today: CalendarDate, stored: CalendarDate = today): CalendarDate {
  return stored > today ? stored : today;
}

export const idField: Field<string> = textField(64, 'An id is needed.');

/** Lets a rule about several fields run as soon as those are sound, whatever else is wrong. */
export function whenSound(fields: readonly string[]): (payload: z.core.ParsePayload) => boolean {
  return ({ issues }) =>
    issues.every(({ path }) => path?.[0] !== undefined && !fields.includes(String(path[0])));
}
