import { formatInstant } from '../domain/time';
import {
  createObservable,
  type Observable,
  type ReadonlyObservable,
} from '../services/emitter';
import type { AppServices } from '../services/types';
import { AppError, createLocalError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A slower round trip says too little about the server's clock. */
const MAX_CLOCK_SAMPLE_DURATION_MS = 5_000;

export interface HttpRequest {
  method: string;
  /** The path and query string. */
  path: string;
  body?: RequestInit['body'];
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export type BodyReader<Body> = (response: Response) => Promise<Body>;

export interface Transport {
  /** Sends one attempt. Rejects with an `AppError` unless our server answers 2xx and `readBody` succeeds. */
  sendRequest<Body>(
    request: HttpRequest,
    readBody: BodyReader<Body>,
  ): Promise<Body>;
  /** Whether the last request reached our server. */
  isReachable: Observable<boolean>;
  /** The latest measurement of server time minus phone time. */
  clockOffsetMs: ReadonlyObservable<number | null>;
}

export async function readJson<Body>(response: Response): Promise<Body> {
  return response.status === 204 ? (null as Body) : response.json();
}

export function createTransport(
  services: Pick<AppServices, 'config' | 'fetch' | 'clock'>,
): Transport {
  const { config, clock } = services;
  const isReachable = createObservable(true);
  const clockOffsetMs = createObservable<number | null>(null);

  async function fetchResponse(
    request: HttpRequest,
    signal: AbortSignal,
  ): Promise<Response> {
    const sentAtMs = clock.getTimeMs();
    const response = await services.fetch(
      `${config.apiBaseUrl}${request.path}`,
      {
        method: request.method,
        body: request.body,
        signal,
        headers: {
          ...(typeof request.body === 'string' && {
            'Content-Type': 'application/json',
          }),
          'X-Device': config.deviceName,
          'X-Device-Sent-At': formatInstant(sentAtMs),
          ...request.headers,
        },
      },
    );
    const serverTimeMs = Number(response.headers.get('X-Server-Time'));
    if (!serverTimeMs) {
      throw createLocalError(
        response.status >= 500 ? 'network_error' : 'unexpected_response',
        `Response has no X-Server-Time header: status=${response.status}`,
      );
    }
    const durationMs = clock.getTimeMs() - sentAtMs;
    if (durationMs >= 0 && durationMs <= MAX_CLOCK_SAMPLE_DURATION_MS) {
      clockOffsetMs.setValue(
        Math.round(serverTimeMs - (sentAtMs + durationMs / 2)),
      );
    }
    return response;
  }

  async function sendRequest<Body>(
    request: HttpRequest,
    readBody: BodyReader<Body>,
  ): Promise<Body> {
    const { timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetchResponse(request, controller.signal);
      if (!response.ok) {
        throw new AppError({
          ...(await response.json()),
          status: response.status,
        });
      }
      const body = await readBody(response);
      isReachable.setValue(true);
      return body;
    } catch (error) {
      isReachable.setValue(
        error instanceof AppError && error.failure.status !== null,
      );
      if (error instanceof AppError) {
        throw error;
      }
      throw controller.signal.aborted
        ? createLocalError(
            'timeout',
            `Request timed out: timeoutMs=${timeoutMs}`,
          )
        : createLocalError(
            'network_error',
            'Request failed before a complete response arrived',
          );
    } finally {
      clearTimeout(timer);
    }
  }

  return { sendRequest, isReachable, clockOffsetMs };
}
