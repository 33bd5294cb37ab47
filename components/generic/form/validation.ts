import {setIn, type FormikErrors, type FormikHelpers} from 'formik';
import type {z} from 'zod';
import {Refusal} from '../../../models/api/refusal';
import {problemsByField, type Problem} from '../../../models/problem';
import {describeError, describeProblem} from '../describeError';

/** Problems keyed by dotted path, as formik's nested sentences. */
export const formErrors = <Values>(problems: Record<string, Problem>) =>
  Object.entries(problems).reduce<FormikErrors<Values>>(
    (errors, [path, problem]) => setIn(errors, path, describeProblem(problem)),
    {},
  );

/** A zod schema as formik's `validate`. */
export const validateWith =
  (schema: z.ZodType) =>
  <Values>(values: Values) => {
    const {error} = schema.safeParse(values);
    return formErrors<Values>(error ? problemsByField(error) : {});
  };

/** Shows a failed submit at its fields, or else in the form's `FormError`. */
export function showFailure<Values extends object>(
  error: unknown,
  values: Values,
  form: Pick<FormikHelpers<Values>, 'setErrors' | 'setStatus'>,
) {
  const fields = (error instanceof Refusal && error.body.fields) || {};
  const paths = Object.keys(fields);
  if (paths.length > 0 && paths.every(path => path in values)) {
    form.setErrors(formErrors(fields));
  } else {
    form.setStatus(describeError(error));
  }
}
