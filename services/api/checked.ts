import type {z} from 'zod';
import type {Endpoint} from '../../models/api/contract';
import type {Api} from '.';
import {Unreachable} from './errors';

/** For replies that get stored: one that is not ours counts as no reply. */
export async function callChecked<
  Input extends z.ZodType,
  Output extends z.ZodType,
>(
  api: Api,
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  signal?: AbortSignal,
) {
  const reply = endpoint.output.safeParse(
    await api.call(endpoint, input, {signal}),
  );
  if (!reply.success) {
    throw new Unreachable('offline');
  }
  return reply.data;
}
