import axios, {type AxiosError, type AxiosRequestConfig} from 'axios';
import type {z} from 'zod';
import {
  PATH_PARAMETER,
  refusalSchema,
  sendsBody,
  type Endpoint,
} from '../../models/api/contract';
import {Refusal} from '../../models/api/refusal';
import {SECOND} from '../../models/time';
import {Unreachable, statusOf} from './errors';

export const REQUEST_TIMEOUT_MS = 15 * SECOND;

export interface Credentials {
  accessToken(): string;
  /** Gets a newer token than `stale`, or rejects. */
  renew(stale: string): Promise<void>;
}

export interface ApiOptions {
  address: string;
  credentials?: Credentials;
  onReached?(reached: boolean): void;
}

export type Api = ReturnType<typeof createApi>;

const isObject = (value: unknown) =>
  typeof value === 'object' && value !== null;

function failureOf(error: AxiosError<{error?: unknown} | undefined>) {
  const refusal = refusalSchema.safeParse(error.response?.data?.error);
  if (refusal.success) {
    return Refusal.from(refusal.data);
  }
  return new Unreachable(
    error.code === 'ETIMEDOUT' ? 'timeout' : 'offline',
    error.response?.status,
  );
}

export function createApi({address, credentials, onReached}: ApiOptions) {
  const http = axios.create({
    baseURL: `${address}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  http.interceptors.request.use(request => {
    if (credentials) {
      request.headers.setAuthorization(`Bearer ${credentials.accessToken()}`);
    }
    return request;
  });

  async function send(request: AxiosRequestConfig) {
    try {
      const {data} = await http.request<unknown>(request).catch(error => {
        throw axios.isAxiosError(error) && error.code !== 'ERR_CANCELED'
          ? failureOf(error)
          : error;
      });
      // A captive portal answers 200 with its own page.
      if (!isObject(data)) {
        throw new Unreachable('offline');
      }
      onReached?.(true);
      return data;
    } catch (error) {
      if (error instanceof Refusal || error instanceof Unreachable) {
        onReached?.(error instanceof Refusal);
      }
      throw error;
    }
  }

  /**
   * Rejects with `Refusal` or `Unreachable`. `more` is for a `signal`, or for
   * an upload's `data`, `timeout` and progress; its input then goes in the query.
   */
  async function call<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
    more?: AxiosRequestConfig,
  ) {
    const fields = {...(input as Record<string, unknown>)};
    const url = endpoint.path.replace(PATH_PARAMETER, (_, name: string) => {
      const value = encodeURIComponent(String(fields[name]));
      delete fields[name];
      return value;
    });
    const place = sendsBody(endpoint) && !more?.data ? 'data' : 'params';
    const request = {url, method: endpoint.method, [place]: fields, ...more};
    const token = credentials?.accessToken();
    const output = await send(request).catch(async error => {
      if (
        !credentials ||
        !token ||
        !(error instanceof Refusal) ||
        statusOf(error) !== 401
      ) {
        throw error;
      }
      await credentials.renew(token);
      return send(request);
    });
    return output as z.output<Output>;
  }

  return {address, call};
}
