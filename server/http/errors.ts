import type {FastifyBaseLogger} from 'fastify';
import type {RefusalBody} from '../../models/api/contract';
import {Refusal} from '../../models/api/refusal';
import {databaseCause} from '../db/errors';

/** What the caller is told of any error. Only the unexpected is logged. */
export function refusalFor(
  error: unknown,
  log: FastifyBaseLogger,
): RefusalBody {
  if (error instanceof Refusal) {
    return error.body;
  }
  const {statusCode: status = 500, message} = error as Error & {
    statusCode?: number;
  };
  if (status >= 400 && status < 500) {
    return {status, code: status === 413 ? 'tooLarge' : 'badRequest', message};
  }
  log.error({err: databaseCause(error)}, 'request failed');
  return {
    status: 500,
    code: 'serverError',
    message: 'The server failed. Try again.',
  };
}
