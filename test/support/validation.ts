import type { ZodType } from 'zod';

/** Validates `values` against `schema` and returns the error messages keyed by field name. */
export function getFieldErrors(schema: ZodType, values: unknown) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}
