import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {sendsBody, type Endpoint} from '../../models/api/contract';
import {Refusal, parseOrRefuse} from '../../models/api/refusal';
import {authenticate, type Caller} from '../accounts/sessions';
import type {Context} from '../context';

/** Who may call: anyone, a signed-in account, or one with a profile. */
export type Access = 'anyone' | 'account' | 'diver';

export interface RouteOptions {
  bodyLimit?: number;
  /** The handler reads the request and writes the reply itself, as a stream. */
  raw?: {consumes?: string; produces?: string};
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  access: Access;
}

interface Call<Input extends z.ZodType> {
  input: z.output<Input>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Register<Identity> = <Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handler: (call: Call<Input> & Identity) => Promise<z.input<Output>>,
  options?: RouteOptions,
) => void;

export interface Router {
  anyone: Register<object>;
  account: Register<Caller>;
  diver: Register<Caller>;
  /** For Fastify plugins; routes go through the three above. */
  fastify: FastifyInstance;
  routes: Route[];
}

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];

function inputOf(request: FastifyRequest, {endpoint, raw}: Route) {
  const fields =
    sendsBody(endpoint) && !raw?.consumes
      ? (request.body ?? {})
      : request.query;
  if (typeof fields !== 'object' || Array.isArray(fields)) {
    throw new Refusal(400, 'badRequest', 'The body must be a JSON object.');
  }
  return parseOrRefuse(endpoint.input, {
    ...fields,
    ...(request.params as object),
  });
}

export function createRouter(fastify: FastifyInstance, context: Context) {
  const routes: Route[] = [];
  const callers = new WeakMap<FastifyRequest, Caller>();

  const register =
    <Identity>(access: Access): Register<Identity> =>
    (endpoint, handler, options) => {
      const route = {...options, endpoint, access};
      routes.push(route);
      fastify.route({
        method: endpoint.method,
        url: `/api${endpoint.path}`,
        bodyLimit: options?.bodyLimit,
        // Before the body is read, so that a stranger's upload costs nothing.
        async onRequest(request, reply) {
          reply.header('cache-control', 'no-store');
          if (access !== 'anyone') {
            const token = bearerToken(request);
            callers.set(request, await authenticate(context, token, access));
          }
        },
        async handler(request, reply) {
          const input = inputOf(request, route);
          const call = {...callers.get(request), input, request, reply};
          const output = await handler(call as Parameters<typeof handler>[0]);
          // Parsing drops whatever the contract does not name.
          return options?.raw?.produces
            ? output
            : endpoint.output.parse(output);
        },
      });
    };

  return {
    anyone: register('anyone'),
    account: register('account'),
    diver: register('diver'),
    fastify,
    routes,
  } satisfies Router;
}
