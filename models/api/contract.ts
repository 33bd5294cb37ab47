import {z} from 'zod';
import {problemSchema} from '../problem';

/**
 * One HTTP call, shared by the server, the app and the OpenAPI document.
 * Input fields named in `path` travel there; the rest go in the query for GET
 * and DELETE, and in a JSON body otherwise.
 */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  input: Input;
  output: Output;
}

export const endpoint = <Input extends z.ZodType, Output extends z.ZodType>(
  definition: Endpoint<Input, Output>,
) => definition;

/** A Socket.IO event from the server to the app. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

export const serverEvent = <Payload extends z.ZodType>(
  name: string,
  payload: Payload,
): ServerEvent<Payload> => ({name, payload});

/** A Socket.IO event from the app, acknowledged with a `SocketReply`. */
export interface SocketRequest<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  summary: string;
  input: Input;
  output: Output;
}

export const socketRequest = <
  Input extends z.ZodType,
  Output extends z.ZodType,
>(
  definition: SocketRequest<Input, Output>,
) => definition;

export const nothing = z.object({});

/** A whole number that may arrive as query text. */
export const queryInt = z.coerce.number<number>().int().min(0);

/** The body of every failed reply, under the key `error`. */
export const refusalSchema = problemSchema.extend({
  status: z.int(),
  fields: z.record(z.string(), problemSchema).optional(),
  retryAfterSec: z.number().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

export type SocketReply<Output> = {result: Output} | {error: RefusalBody};

export const PATH_PARAMETER = /:(\w+)/g;

export const sendsBody = ({method}: Endpoint) =>
  method !== 'GET' && method !== 'DELETE';
