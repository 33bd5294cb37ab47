import {z} from 'zod';

/** Why a value was refused. The app translates `code`; `message` is English. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  limit: z.number().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** Options for `.refine()` that give a broken rule its own problem code. */
export const rule = (
  code: string,
  message: string,
  ...path: PropertyKey[]
) => ({
  message,
  path,
  params: {code},
});

function problemOf(issue: z.core.$ZodIssue): Problem {
  const {message} = issue;
  switch (issue.code) {
    case 'custom':
      return {code: issue.params?.code ?? 'invalid', message};
    case 'too_big': {
      const code = {string: 'tooLong', array: 'tooMany'}[String(issue.origin)];
      return {code: code ?? 'tooBig', message, limit: Number(issue.maximum)};
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'number') {
        return {code: 'tooSmall', message, limit};
      }
      return {code: limit === 1 ? 'required' : 'tooShort', message, limit};
    }
    case 'invalid_type':
      return {
        code: message.endsWith('undefined') ? 'required' : 'invalid',
        message,
      };
    default:
      return {code: 'invalid', message};
  }
}

/** The first problem of each field, keyed by dotted path (`tanks.0.endBar`). */
export function problemsByField(error: z.ZodError) {
  const problems: Record<string, Problem> = {};
  for (const issue of error.issues) {
    problems[issue.path.join('.')] ??= problemOf(issue);
  }
  return problems;
}

export const describeProblems = (problems: Record<string, Problem>) =>
  Object.entries(problems)
    .map(([field, {message}]) => (field ? `${field}: ${message}` : message))
    .join('; ');
