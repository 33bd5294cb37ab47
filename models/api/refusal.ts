import type {z} from 'zod';
import {describeProblems, problemsByField} from '../problem';
import type {RefusalBody} from './contract';

type Details = Pick<RefusalBody, 'fields' | 'retryAfterSec' | 'limit'>;

/** A deliberate "no": thrown on the server, and thrown again in the app. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(status: number, code: string, message: string, more?: Details) {
    super(message);
    this.body = {...more, status, code, message};
  }

  static from({status, code, message, ...details}: RefusalBody) {
    return new Refusal(status, code, message, details);
  }
}

/** Also the answer for what exists but may not be seen, to reveal nothing. */
export const notFound = (what: string) =>
  new Refusal(404, 'notFound', `No such ${what}.`);

export const forbidden = (message: string) =>
  new Refusal(403, 'forbidden', message);

/** A refusal that a form shows beside one field. */
export const fieldRefusal = (
  status: number,
  field: string,
  code: string,
  message: string,
) => new Refusal(status, code, message, {fields: {[field]: {code, message}}});

export function invalidInput(error: z.ZodError) {
  const fields = problemsByField(error);
  return new Refusal(400, 'invalidInput', describeProblems(fields), {fields});
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
) {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    throw invalidInput(parsed.error);
  }
  return parsed.data;
}
