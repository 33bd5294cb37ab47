import type {Server as HttpServer} from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyBaseLogger} from 'fastify';
import type {Pool} from 'pg';
import {Server, type DefaultEventsMap, type Socket} from 'socket.io';
import type {z} from 'zod';
import type {
  ServerEvent,
  SocketReply,
  SocketRequest,
} from '../models/api/contract';
import {notFound, parseOrRefuse} from '../models/api/refusal';
import {authenticate, type Caller} from './accounts/sessions';
import type {Context} from './context';
import {refusalFor} from './http/errors';

const MAX_EVENT_BYTES = 100_000;

type Events = DefaultEventsMap;
export type DiverSocket = Socket<Events, Events, Events, Caller>;
type Rooms = string | string[];
type Handler<Input, Output> = (
  call: Caller & {input: Input; socket: DiverSocket},
) => Promise<Output>;

/** Every socket of a diver is in this room. */
export const diverRoom = (diverId: string) => `diver:${diverId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

/** Socket.IO, typed by the contracts and shared by all server processes. */
export class Realtime {
  readonly io: Server<Events, Events, Events, Caller>;
  readonly requests = new Map<SocketRequest, Handler<unknown, unknown>>();

  constructor(
    httpServer: HttpServer,
    private readonly log: FastifyBaseLogger,
    pool?: Pool,
  ) {
    this.io = new Server(httpServer, {
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
      adapter:
        pool &&
        createAdapter(pool, {
          errorHandler: err => log.warn({err}, 'socket adapter failed'),
        }),
    });
  }

  emit<Payload extends z.ZodType>(
    to: Rooms,
    event: ServerEvent<Payload>,
    payload: z.input<Payload>,
    except: Rooms = [],
  ) {
    // To Socket.IO, no room means everyone.
    if (to.length > 0) {
      this.io
        .to(to)
        .except(except)
        .emit(event.name, event.payload.parse(payload));
    }
  }

  handle<Input extends z.ZodType, Output extends z.ZodType>(
    request: SocketRequest<Input, Output>,
    handler: Handler<z.output<Input>, z.input<Output>>,
  ) {
    this.requests.set(request, handler as Handler<unknown, unknown>);
  }

  disconnect(room: string) {
    this.io.in(room).disconnectSockets(true);
  }

  /** Starts to admit signed-in divers. */
  serve(context: Context) {
    this.io.use(async (socket, next) => {
      try {
        socket.data = await authenticate(
          context,
          socket.handshake.auth.token,
          'diver',
        );
        next();
      } catch (error) {
        const data = refusalFor(error, this.log);
        next(Object.assign(new Error(data.message), {data}));
      }
    });
    this.io.on('connection', socket => {
      const {diverId, sessionId, expiresAt} = socket.data;
      void socket.join([diverRoom(diverId), sessionRoom(sessionId)]);
      // The token is checked only once, so the socket must not outlive it.
      const expiry = setTimeout(
        () => socket.disconnect(true),
        expiresAt - context.now(),
      );
      socket.on('disconnect', () => clearTimeout(expiry));
      socket.onAny((name, ...args) => void this.answer(socket, name, args));
    });
  }

  private async answer(socket: DiverSocket, name: unknown, args: unknown[]) {
    const acknowledge = args.at(-1);
    let reply: SocketReply<unknown>;
    try {
      const found = [...this.requests].find(
        ([request]) => request.name === name,
      );
      if (!found) {
        throw notFound('event');
      }
      const [request, handler] = found;
      const input = parseOrRefuse(request.input, args[0]);
      const output = await handler({...socket.data, input, socket});
      reply = {result: request.output.parse(output)};
    } catch (error) {
      reply = {error: refusalFor(error, this.log)};
    }
    if (typeof acknowledge === 'function') {
      acknowledge(reply);
    }
  }

  /** Drops the transports, so that clients reconnect by themselves. */
  async close() {
    this.io.engine.close();
    await this.io.of('/').adapter.close();
  }
}
