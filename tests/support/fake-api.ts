import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '@/api/http-client';

type Handler = (request: InternalAxiosRequestConfig) => unknown;

/** A handler for a request that never settles. */
export const hangRequest = () => new Promise(() => undefined);

/** Return one from a handler to answer with an error status. */
export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly body: object = {},
  ) {}
}

/**
 * Answers the API client from `routes`, keyed like 'GET /vessels'. A value is a response body or a handler.
 * Any other route is unreachable. Returns the list of requests made.
 */
export function installFakeApi(routes: Record<string, object | Handler> = {}) {
  const requests: InternalAxiosRequestConfig[] = [];
  httpClient.defaults.adapter = async (config) => {
    requests.push(config);
    const route = routes[`${config.method?.toUpperCase()} ${config.url}`];
    if (!route) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const data = typeof route === 'function' ? await route(config) : route;
    const response = { config, headers: {}, statusText: '', status: 200, data };
    if (!(data instanceof ErrorResponse)) return response;
    throw new AxiosError('Request failed', undefined, config, null, {
      ...response,
      status: data.status,
      data: data.body,
    });
  };
  return requests;
}
