import createClient, { type Client } from 'openapi-fetch';
import { createEmitter, type Emitter } from '../services/emitter';
import type { Schemas } from '../types/api';
import type { paths } from '../types/api.generated';
import { convertToFailure, createLocalError } from './errors';
import type { Session, SessionStore } from './sessionStore';
import {
  type BodyReader,
  type HttpRequest,
  readJson,
  type Transport,
} from './transport';

/** openapi-fetch needs an absolute address to build a `Request`. Only the path after it is sent. */
const PLACEHOLDER_ORIGIN = 'http://porchnote.invalid';

export type TypedClient = Client<paths>;

export type TypedCall<Data> = (client: TypedClient) => Promise<{ data?: Data }>;

/** Whom a request is sent as. It is fixed when the request is made, whoever signs in later. */
export interface RequestScope {
  /** Null for a request that needs no sign-in. */
  uid: string | null;
  orgId: string | null;
  idempotencyKey?: string;
}

export interface ApiClient {
  getCurrentScope(): RequestScope;
  /** Sends `request` with the session's token, which it refreshes once after a 401. Rejects with an `AppError`. */
  sendRequest<Body>(
    scope: RequestScope,
    request: HttpRequest,
    readBody: BodyReader<Body>,
  ): Promise<Body>;
  /** Sends a JSON request that is checked against the OpenAPI types. `onRequest` sees it first. */
  sendTypedRequest<Data>(
    scope: RequestScope,
    call: TypedCall<Data>,
    onRequest?: (request: HttpRequest) => void,
  ): Promise<Data>;
  /** Gets new tokens, unless `staleAccessToken` has been replaced already. Concurrent calls share one request. */
  refreshTokens(uid: string, staleAccessToken: string): Promise<void>;
  /** Emits the scope of each request that got 403. */
  accessDenials: Emitter<RequestScope>;
  /** Emits when the server rejects the current refresh token. */
  sessionExpiries: Emitter<void>;
}

/** Returns a client that passes each request to `sendRequest`, and answers with the JSON value that it returns. */
export function createTypedClient(
  sendRequest: (request: HttpRequest) => Promise<unknown>,
): TypedClient {
  return createClient<paths>({
    baseUrl: PLACEHOLDER_ORIGIN,
    fetch: async typedRequest => {
      const body = await sendRequest({
        method: typedRequest.method,
        path: typedRequest.url.slice(PLACEHOLDER_ORIGIN.length),
        body: (await typedRequest.text()) || undefined,
      });
      return new Response(JSON.stringify(body));
    },
  });
}

export function createApiClient(
  transport: Transport,
  sessionStore: SessionStore,
): ApiClient {
  const accessDenials = createEmitter<RequestScope>();
  const sessionExpiries = createEmitter();
  let activeRefresh: Promise<void> | null = null;

  function requireSession(uid: string): Session {
    const session = sessionStore.getValue();
    if (session?.user.uid !== uid) {
      throw createLocalError(
        'session_ended',
        `User is not signed in: uid=${uid}`,
      );
    }
    return session;
  }

  async function rotateTokens({ refreshToken, user }: Session): Promise<void> {
    const isCurrentToken = () =>
      sessionStore.getValue()?.refreshToken === refreshToken;
    try {
      const request = {
        method: 'POST',
        path: '/auth/refresh',
        body: JSON.stringify({ refreshToken }),
      };
      const tokens = await transport.sendRequest(
        request,
        readJson<Schemas['SessionResponse']>,
      );
      if (isCurrentToken()) {
        await sessionStore.updateSession(user.uid, tokens);
      }
    } catch (error) {
      if (convertToFailure(error).status === 401 && isCurrentToken()) {
        sessionExpiries.emit();
      }
      throw error;
    }
  }

  async function refreshTokens(
    uid: string,
    staleAccessToken: string,
  ): Promise<void> {
    const session = requireSession(uid);
    if (session.accessToken === staleAccessToken) {
      activeRefresh ??= rotateTokens(session).finally(() => {
        activeRefresh = null;
      });
      await activeRefresh;
    }
  }

  async function sendWithToken<Body>(
    scope: RequestScope,
    accessToken: string,
    request: HttpRequest,
    readBody: BodyReader<Body>,
  ): Promise<Body> {
    const headers = {
      Authorization: `Bearer ${accessToken}`,
      ...(scope.orgId && { 'X-Org-Id': scope.orgId }),
      ...(scope.idempotencyKey && { 'Idempotency-Key': scope.idempotencyKey }),
      ...request.headers,
    };
    try {
      return await transport.sendRequest({ ...request, headers }, readBody);
    } catch (error) {
      if (convertToFailure(error).status === 403) {
        accessDenials.emit(scope);
      }
      throw error;
    }
  }

  async function sendRequest<Body>(
    scope: RequestScope,
    request: HttpRequest,
    readBody: BodyReader<Body>,
  ): Promise<Body> {
    if (scope.uid === null) {
      return transport.sendRequest(request, readBody);
    }
    const { accessToken } = requireSession(scope.uid);
    try {
      return await sendWithToken(scope, accessToken, request, readBody);
    } catch (error) {
      if (convertToFailure(error).status !== 401) {
        throw error;
      }
      await refreshTokens(scope.uid, accessToken);
      return sendWithToken(
        scope,
        requireSession(scope.uid).accessToken,
        request,
        readBody,
      );
    }
  }

  async function sendTypedRequest<Data>(
    scope: RequestScope,
    call: TypedCall<Data>,
    onRequest?: (request: HttpRequest) => void,
  ): Promise<Data> {
    const client = createTypedClient(request => {
      onRequest?.(request);
      return sendRequest(scope, request, readJson);
    });
    return (await call(client)).data as Data;
  }

  function getCurrentScope(): RequestScope {
    const session = sessionStore.getValue();
    return {
      uid: session?.user.uid ?? null,
      orgId: session?.organisation?.id ?? null,
    };
  }

  return {
    getCurrentScope,
    sendRequest,
    sendTypedRequest,
    refreshTokens,
    accessDenials,
    sessionExpiries,
  };
}
