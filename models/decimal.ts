import {z} from 'zod';
import {rule} from './problem';

const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a typed number with a decimal point or comma: NaN if it is none. */
export function parseDecimal(typed: string) {
  const text = typed.trim().replace('−', '-');
  if (text === '') {
    return undefined;
  }
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export const NOT_A_NUMBER = rule('notANumber', 'must be a number');

/** The text of a number field, checked by the number's own schema. */
export const typedNumber = <
  Schema extends z.ZodType<unknown, number | undefined>,
>(
  schema: Schema,
) =>
  z
    .string()
    .refine(text => !Number.isNaN(parseDecimal(text)), NOT_A_NUMBER)
    .transform(parseDecimal)
    .pipe(schema);
