import type {ParseKeys} from 'i18next';
import {Refusal} from '../../models/api/refusal';
import type {Problem} from '../../models/problem';
import {Unreachable} from '../../services/api/errors';
import {i18next} from '../../translation';

/** A problem's sentence, or its English message when the code is a newer one. */
export const describeProblem = ({code, message, limit}: Problem) =>
  String(
    i18next.t(`problems.${code}` as ParseKeys, {
      limit,
      defaultValue: message,
    }),
  );

/** Anything thrown, as a sentence for the diver. */
export function describeError(error: unknown) {
  if (error instanceof Refusal) {
    const {code, fields = {}} = error.body;
    const [first] = Object.values(fields);
    return describeProblem(
      code === 'invalidInput' && first ? first : error.body,
    );
  }
  return i18next.t(
    `problems.${error instanceof Unreachable ? error.reason : 'unknown'}`,
  );
}
