import axios, { type AxiosInstance } from 'axios';

import { getLanguage } from '@/i18n';

import { toApiFailure } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

type HttpSession = { token: string; onUnauthorized(code: string): void };

export function buildRequestHeaders(token?: string): Record<string, string> {
  return { 'Accept-Language': getLanguage(), ...(token ? { Authorization: `Bearer ${token}` } : {}) };
}

/** Each session has its own instance, so a request can never carry the token of another member. */
export function createHttpClient(serverUrl: string, session?: HttpSession): AxiosInstance {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // An HTML page with status 200 is a failure, not data.
    transitional: { silentJSONParsing: false },
  });
  http.interceptors.request.use((request) => {
    request.headers.set(buildRequestHeaders(session?.token));
    return request;
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    const { status, code } = toApiFailure(error);
    if (status === 401) session?.onUnauthorized(code);
    throw error;
  });
  return http;
}
