import { create } from 'axios';
import { SECOND_MS } from '@/time/durations';
import { toApiError } from './api-error';
import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const httpClient = create({ baseURL: process.env.EXPO_PUBLIC_API_URL, timeout: REQUEST_TIMEOUT_MS });

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type RequestOptions<Operation> = (Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never) & {
  body?: Operation extends { requestBody: infer Request } ? JsonContent<Request> : never;
  signal?: AbortSignal;
};

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type ApiResponse<M extends Method, Path extends PathWith<M>> = SuccessBody<paths[Path][M]>;

/** Calls a route of the OpenAPI file, with its parameters and response typed from it. Rejects with an `ApiError`. */
export async function requestApi<M extends Method, Path extends PathWith<M>>(
  method: M,
  route: Path,
  options?: RequestOptions<paths[Path][M]>,
): Promise<ApiResponse<M, Path>> {
  const {
    path,
    query,
    body,
    signal,
  }: { path?: unknown; query?: unknown; body?: unknown; signal?: AbortSignal } = options ?? {};
  try {
    const url = fillPathParameters(route, path ?? {});
    return (
      await httpClient.request<ApiResponse<M, Path>>({ method, url, params: query, data: body, signal })
    ).data;
  } catch (error) {
    throw toApiError(error);
  }
}

function fillPathParameters(route: string, parameters: object): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    route,
  );
}
