import {Refusal} from '../../models/api/refusal';

/** No answer from our server: no network, a time-out, or someone else's page. */
export class Unreachable extends Error {
  constructor(
    readonly reason: 'offline' | 'timeout',
    /** Of a reply from a proxy or a captive portal. */
    readonly status?: number,
  ) {
    super(
      reason === 'timeout'
        ? 'The server took too long to answer.'
        : 'The server cannot be reached.',
    );
  }
}

const WORTH_RETRYING = [401, 408, 429];

/** True when sending the same thing again could never succeed. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.body.status < 500 &&
  !WORTH_RETRYING.includes(error.body.status);

export const statusOf = (error: unknown) =>
  error instanceof Refusal
    ? error.body.status
    : error instanceof Unreachable
      ? error.status
      : undefined;
