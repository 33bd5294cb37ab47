import {io, type Socket} from 'socket.io-client';
import type {z} from 'zod';
import type {
  RefusalBody,
  ServerEvent,
  SocketReply,
  SocketRequest,
} from '../models/api/contract';
import {Refusal} from '../models/api/refusal';
import {REQUEST_TIMEOUT_MS, type Credentials} from './api';
import {Unreachable} from './api/errors';
import {retryDelay} from './backoff';

/** The socket to our server. It only makes things quick: any event may be missed. */
export class Realtime {
  readonly socket: Socket;
  private refusals = 0;
  private retry?: ReturnType<typeof setTimeout>;
  private wanted = false;

  constructor(address: string, credentials: Credentials) {
    let presented = '';
    this.socket = io(address, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      auth: send => send({token: (presented = credentials.accessToken())}),
    });
    this.socket.on('connect', () => (this.refusals = 0));
    // Socket.IO reconnects by itself, except when the server turned it away.
    this.socket.on('disconnect', () => {
      if (!this.socket.active) {
        this.reconnect();
      }
    });
    this.socket.on(
      'connect_error',
      async (error: Error & {data?: RefusalBody}) => {
        if (!this.socket.active) {
          if (error.data?.status === 401) {
            await credentials.renew(presented).catch(() => undefined);
          }
          this.reconnect();
        }
      },
    );
  }

  get connected() {
    return this.socket.connected;
  }

  /** Connects now, without waiting for a pending retry. */
  connect() {
    this.disconnect();
    this.wanted = true;
    this.socket.connect();
  }

  disconnect() {
    this.wanted = false;
    clearTimeout(this.retry);
    this.socket.disconnect();
  }

  /** Runs on every connection, the first and each later one. */
  onConnect(listener: () => void) {
    this.socket.on('connect', listener);
    return () => void this.socket.off('connect', listener);
  }

  on<Payload extends z.ZodType>(
    {name}: ServerEvent<Payload>,
    listener: (payload: z.output<Payload>) => void,
  ) {
    this.socket.on(name, listener);
    return () => void this.socket.off(name, listener);
  }

  /** Rejects with `Refusal` or `Unreachable`; nothing is buffered for later. */
  async request<Input extends z.ZodType, Output extends z.ZodType>(
    {name}: SocketRequest<Input, Output>,
    input: z.input<Input>,
  ) {
    if (!this.connected) {
      throw new Unreachable('offline');
    }
    const reply: SocketReply<z.output<Output>> = await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(name, input)
      .catch(() => {
        throw new Unreachable(this.connected ? 'timeout' : 'offline');
      });
    if ('error' in reply) {
      throw Refusal.from(reply.error);
    }
    return reply.result;
  }

  private reconnect() {
    if (this.wanted) {
      // An expired token costs one drop and one refusal; neither should wait.
      const delay = ++this.refusals <= 2 ? 0 : retryDelay(this.refusals - 2);
      clearTimeout(this.retry);
      this.retry = setTimeout(() => this.socket.connect(), delay);
    }
  }
}
