import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosAdapter, AxiosError } from 'axios';

import { FakeSocket } from './fakeSocket';

export type FakeRequest = {
  /** The method and the path, such as `GET /reports/1`. */
  target: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: Record<string, unknown>;
};

/** Returns the JSON body of a 200 response, a result of `respondWith` or `refuse`, or `NO_RESPONSE`. */
type RouteHandler = (request: FakeRequest) => unknown;

class FakeResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

/** The handler has run, and the connection drops before its response arrives. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

export const respondWith = (status: number, body: unknown = null) => new FakeResponse(status, body);

export const refuse = (status: number, code: string, fields: object = {}) =>
  respondWith(status, { code, message: `Message for ${code}`, ...fields });

function matchRoute(route: string, target: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(target);
  return match && { ...match.groups };
}

export type FakeServer = ReturnType<typeof installFakeServer>;

/** Answers every axios instance and WebSocket that is created after this call. A route without a handler is 404. */
export function installFakeServer() {
  const routes: { route: string; handler: RouteHandler }[] = [];
  const requests: FakeRequest[] = [];
  const server = {
    sockets: [] as FakeSocket[],
    acceptsSockets: true,
    /** Handles `route`, such as `PUT /todos/:id`. The handler that was added last wins. */
    on: (route: string, handler: RouteHandler) => void routes.unshift({ route, handler }),
    getRequests: (route: string) => requests.filter(({ target }) => matchRoute(route, target)),
    emit(type: string, data: unknown = {}) {
      for (const socket of server.sockets.filter(({ isOpen }) => isOpen)) socket.emitEvent(type, data);
    },
  };

  function handleRequest(request: FakeRequest): unknown {
    requests.push(request);
    for (const { route, handler } of routes) {
      const params = matchRoute(route, request.target);
      if (params) return handler(Object.assign(request, { params }));
    }
    return refuse(404, 'not_found');
  }

  const adapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url ?? '', config.baseURL || undefined);
    const request: FakeRequest = {
      target: `${config.method?.toUpperCase()} ${url.pathname}`,
      params: {},
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
      body: config.data ? JSON.parse(config.data) : {},
    };
    const result = onlineManager.isOnline() ? await handleRequest(request) : NO_RESPONSE;
    if (result === NO_RESPONSE) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body } = result instanceof FakeResponse ? result : respondWith(200, result);
    const response = { status, statusText: '', data: JSON.parse(JSON.stringify(body)), headers: {}, config };
    if (status >= 400) throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  class ServerSocket extends FakeSocket {
    constructor(url: string) {
      super(url);
      server.sockets.push(this);
      void Promise.resolve().then(() => (server.acceptsSockets ? this.acceptConnection() : this.dropConnection()));
    }
  }

  axios.defaults.adapter = adapter;
  Object.assign(globalThis, { WebSocket: ServerSocket });
  return server;
}
