import type { ErrorBody, ErrorCode } from '@/api/types';

import { buildConfig, buildUsage, buildUser } from './fixtures';

export const TEST_API_URL = 'https://api.example.com';

export interface StubbedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

/** A JSON body (200), null (204), an `errorResponse`, or a function of the request that returns one. */
export type StubbedReply = ((request: StubbedRequest) => unknown) | object | null;

/** Keys are a method and a path, such as `GET /thumbnails/{id}`; `{id}` matches any segment. */
export type StubbedRoutes = Record<string, StubbedReply>;

export interface ApiStub {
  /** Adds routes or replaces their replies. */
  setRoutes(routes: StubbedRoutes): void;
  /** Returns the requests received for `route`, oldest first. */
  getRequests(route: string): StubbedRequest[];
}

class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {}
}

export function errorResponse(status: number, code: ErrorCode, body?: Partial<ErrorBody>): object {
  return new ErrorReply(status, { code, message: code, ...body });
}

/** A reply for a server that is unreachable. */
export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

/** A reply that never arrives. */
export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}

/** Replaces `fetch`. Without overrides it serves a new Starter account; other routes are a 404. */
export function stubApi(routes: StubbedRoutes = {}): ApiStub {
  const requests: StubbedRequest[] = [];
  const replies = Object.entries({ ...buildDefaultRoutes(), ...routes }).reverse();

  async function respond(input: Request): Promise<Response> {
    const request = await parseRequest(input);
    requests.push(request);
    const match = replies.find(([route]) => matchesRoute(route, request));
    const reply = match ? match[1] : errorResponse(404, 'not_found');
    return createResponse(typeof reply === 'function' ? await reply(request) : reply);
  }

  globalThis.fetch = (input) => respond(input as Request);

  return {
    setRoutes: (overrides) => void replies.unshift(...Object.entries(overrides)),
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
  };
}

function buildDefaultRoutes(): StubbedRoutes {
  return {
    'GET /config': buildConfig(),
    'GET /me': buildUser(),
    'GET /usage': buildUsage(),
    'GET /billing': { isAvailable: true, prices: [] },
    'GET /generations': { items: [] },
    'GET /thumbnails': { items: [], nextCursor: null, totalCount: 0 },
    'GET /analytics': {
      gradeCount: 0,
      trend: [],
      bestGrade: null,
      worstGrade: null,
      advancedMetrics: null,
    },
  };
}

function matchesRoute(route: string, { method, path }: StubbedRequest): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

async function parseRequest(request: Request): Promise<StubbedRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    body: text ? JSON.parse(text) : undefined,
  };
}

function createResponse(reply: unknown): Response {
  if (reply === null) return new Response(null, { status: 204 });
  const { status, body } = reply instanceof ErrorReply ? reply : { status: 200, body: reply };
  return new Response(JSON.stringify(body), { status });
}
