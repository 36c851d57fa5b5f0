import axios, { isAxiosError, isCancel, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import type { paths } from './schema.gen';
import type { Problem } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

interface JsonContent<Value> {
  content: { 'application/json': Value };
}

export type RequestBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? Body
  : undefined;

export type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> };
}
  ? Body
  : void;

type RequestOptions<Operation> = { signal?: AbortSignal } & (Operation extends {
  parameters: { path: { id: string } };
}
  ? { id: string }
  : unknown) &
  (Operation extends { parameters: { query?: infer Query } } ? { query?: Query } : unknown) &
  (RequestBody<Operation> extends undefined ? unknown : { body: RequestBody<Operation> });

/** `options` may be left out only when the operation has neither an `id` nor a body. */
type RequestArguments<Options> = object extends Options ? [options?: Options] : [options: Options];

interface UntypedOptions {
  id?: string;
  query?: object;
  body?: object;
  signal?: AbortSignal;
}

export interface ApiClientOptions {
  apiUrl: string;
  getToken?: () => string;
  /** Called after each request, with whether any response arrived. */
  onReachability?: (isReachable: boolean) => void;
  onError?: (error: ApiError) => void;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns a client that is typed by the OpenAPI file, and that rejects with `ApiError`. */
export function createApiClient({ apiUrl, getToken, onReachability, onError }: ApiClientOptions) {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest(method: Method, path: string, options: UntypedOptions = {}) {
    try {
      const response = await http.request<unknown>({
        method,
        url: path.replace('{id}', encodeURIComponent(options.id ?? '')),
        params: options.query,
        data: options.body,
        signal: options.signal,
        headers: getToken && { Authorization: `Bearer ${getToken()}` },
      });
      onReachability?.(true);
      return response.data;
    } catch (cause) {
      if (!isAxiosError<Partial<Problem> | null>(cause) || isCancel(cause as unknown)) throw cause;
      const error = createApiError(cause.response);
      onReachability?.(error.status !== null);
      onError?.(error);
      throw error;
    }
  }

  function bindMethod<M extends Method>(method: M) {
    return <Path extends PathWith<M>>(
      path: Path,
      ...[options]: RequestArguments<RequestOptions<paths[Path][M]>>
    ) => sendRequest(method, path, options) as Promise<ResponseBody<paths[Path][M]>>;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

function createApiError(response: AxiosResponse<Partial<Problem> | null> | undefined): ApiError {
  if (!response) return new ApiError({ status: null });
  return new ApiError({
    status: response.status,
    // A proxy's error page is not a problem document.
    problem: response.data?.code ? (response.data as Problem) : undefined,
    retryAfterSec: Number(response.headers['retry-after']) || undefined,
  });
}
