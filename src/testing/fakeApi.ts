import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import type { Method, PathWith, RequestBody, ResponseBody } from '../lib/api/client';
import type { paths } from '../lib/api/schema.gen';
import type { Problem } from '../lib/api/types';

export interface FakeRequest<Body = unknown> {
  id: string;
  query: Record<string, string | undefined>;
  body: Body;
  token: string | undefined;
}

/** Throw one from a handler to answer with a problem document. */
export class ProblemResponse extends Error {
  readonly problem: Problem;
  readonly retryAfterSec: number | undefined;

  constructor(
    status: number,
    code: Problem['code'],
    details: { errors?: Problem['errors']; retryAfterSec?: number } = {},
  ) {
    super(code);
    this.problem = { status, code, title: code, detail: code, errors: details.errors ?? null };
    this.retryAfterSec = details.retryAfterSec;
  }
}

/** Throw one from a handler to lose the response. */
export class LostResponse extends Error {}

type Handler<Operation> = (
  request: FakeRequest<RequestBody<Operation>>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;

const RESOURCE_ID_PATTERN =
  /^(\/(?:clubs|tournaments|cash-nights|memberships|applications|polls|threads)\/)(?!join$)([^/]+)/;

/** Answers the app's HTTP requests from handlers that are typed by the OpenAPI file. */
export class FakeApi {
  /** While false, every request fails with no response. */
  isReachable = true;

  private readonly handlers = new Map<string, (request: FakeRequest<never>) => unknown>();
  private readonly requests: { route: string; request: FakeRequest }[] = [];

  /** Sets the handler of an operation, replacing any earlier one. */
  handle<M extends Method, Path extends PathWith<M>>(
    method: M,
    path: Path,
    handler: Handler<paths[Path][M]>,
  ): void {
    this.handlers.set(`${method} ${path}`, handler);
  }

  refuse<M extends Method>(
    method: M,
    path: PathWith<M>,
    ...problem: ConstructorParameters<typeof ProblemResponse>
  ): void {
    this.handlers.set(`${method} ${path}`, () => Promise.reject(new ProblemResponse(...problem)));
  }

  /** Makes an operation give no response until the request times out. */
  stall<M extends Method>(method: M, path: PathWith<M>): void {
    this.handlers.set(`${method} ${path}`, () => new Promise(() => undefined));
  }

  /** Returns the requests that have reached an operation, oldest first. */
  getRequests<M extends Method, Path extends PathWith<M>>(method: M, path: Path) {
    return this.requests
      .filter(({ route }) => route === `${method} ${path}`)
      .map(({ request }) => request as FakeRequest<RequestBody<paths[Path][M]>>);
  }

  /** Routes the requests of every axios instance that is created from now on to this object. */
  install(): void {
    axios.defaults.adapter = async (config) => {
      try {
        const data = await waitForResponse(this.dispatch(config), config);
        return { data: JSON.stringify(data), status: 200, statusText: '', headers: {}, config };
      } catch (error) {
        throw toAxiosError(error, config);
      }
    };
  }

  private async dispatch(config: InternalAxiosRequestConfig): Promise<unknown> {
    if (!this.isReachable) throw new LostResponse();
    const url = config.url ?? '';
    const route = `${config.method} ${url.replace(RESOURCE_ID_PATTERN, '$1{id}')}`;
    const request: FakeRequest = {
      id: RESOURCE_ID_PATTERN.exec(url)?.[2] ?? '',
      query: (config.params ?? {}) as FakeRequest['query'],
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    };
    this.requests.push({ route, request });

    const handler = this.handlers.get(route);
    if (!handler) throw new Error(`FakeApi has no handler for "${route}".`);
    return handler(request as FakeRequest<never>);
  }
}

function waitForResponse(
  response: Promise<unknown>,
  { timeout, signal }: InternalAxiosRequestConfig,
) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new LostResponse()), timeout);
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    void response.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function toAxiosError(error: unknown, config: InternalAxiosRequestConfig): unknown {
  if (error instanceof LostResponse) return new AxiosError('Network Error', 'ERR_NETWORK', config);
  if (!(error instanceof ProblemResponse)) return error;
  const { problem, retryAfterSec } = error;
  return new AxiosError(problem.code, 'ERR_BAD_RESPONSE', config, null, {
    status: problem.status,
    statusText: '',
    data: problem,
    headers: retryAfterSec === undefined ? {} : { 'retry-after': String(retryAfterSec) },
    config,
  });
}
