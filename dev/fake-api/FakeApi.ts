import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Method, Operation, PathFor, RequestBody, ResponseBody, Schemas } from '../../app/api/types';

export interface FakeRequest<Body = unknown> {
  method: string;
  /** The route as the OpenAPI file spells it, such as /day-offs/{id}. */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: IncomingMessage['headers'];
  body: Body;
}

/** Thrown by a handler to respond with an API error. */
export class FakeError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ErrorBody'],
  ) {
    super(body.code);
  }
}

interface Route {
  method: string;
  route: string;
  pattern: RegExp;
  handle: (request: FakeRequest<never>) => unknown;
}

/** An in-memory HTTP server for screen tests, typed by the generated schema. It holds no business rules. */
export class FakeApi {
  url = '';
  /** When false, connections are dropped as if the phone had no signal. */
  isReachable = true;
  /** When false, requests are accepted and never answered. */
  isResponding = true;
  /** The bearer token that routes outside /auth require. */
  accessToken = 'access-1';
  private readonly requests: FakeRequest[] = [];
  private readonly routes: Route[] = [];
  private readonly server = createServer((request, response) => void this.respond(request, response));

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** Sets the handler of an operation, replacing an earlier one. */
  on<M extends Method, P extends PathFor<M>>(
    method: M,
    route: P,
    handle: (
      request: FakeRequest<RequestBody<Operation<M, P>>>,
    ) => ResponseBody<Operation<M, P>> | Promise<ResponseBody<Operation<M, P>>>,
  ) {
    const pattern = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, route, pattern, handle });
  }

  /** Makes an operation respond with an error. */
  fail<M extends Method>(method: M, route: PathFor<M>, status: number, body: Schemas['ErrorBody']) {
    this.on(method, route, () => {
      throw new FakeError(status, body);
    });
  }

  listRequests<M extends Method>(method: M, route: PathFor<M>) {
    return this.requests.filter((request) => request.method === method && request.route === route);
  }

  private async respond(incoming: IncomingMessage, response: ServerResponse) {
    if (!this.isReachable) return response.destroy();
    if (!this.isResponding) return;
    const sendJson = (status: number, body: unknown) =>
      response
        .writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' })
        .end(JSON.stringify(body));
    try {
      const body = await this.dispatch(incoming);
      sendJson(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof FakeError) sendJson(error.status, error.body);
      else sendJson(500, { code: 'internal', message: String(error) });
    }
  }

  private async dispatch(incoming: IncomingMessage) {
    const [path = '', search] = (incoming.url ?? '').split('?');
    const method = incoming.method?.toLowerCase();
    const candidates = this.routes.filter((route) => route.method === method && route.pattern.test(path));
    const match = candidates.find(({ route }) => route === path) ?? candidates[0];
    if (!match)
      throw new FakeError(404, { code: 'not_found', message: `No fake handler for ${method} ${path}` });

    const content = await text(incoming);
    const request = {
      method: match.method,
      route: match.route,
      params: { ...match.pattern.exec(path)?.groups },
      query: Object.fromEntries(new URLSearchParams(search)),
      headers: incoming.headers,
      body: (incoming.headers['content-type']?.startsWith('application/json')
        ? JSON.parse(content)
        : content) as never,
    };
    this.requests.push(request);
    if (!path.startsWith('/auth/') && incoming.headers.authorization !== `Bearer ${this.accessToken}`) {
      throw new FakeError(401, { code: 'unauthenticated', message: 'Please sign in again.' });
    }
    return match.handle(request);
  }
}
