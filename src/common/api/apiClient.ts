import axios, { type AxiosResponse, isAxiosError } from 'axios';

import { type ApiError, type ApiResult, OFFLINE_RESULT } from './apiResult';
import type { Endpoint, RequestArguments, ResponseBody, CommonOptions } from './endpoints';
import type { Problem } from './types';

const DEFAULT_TIMEOUT_MS = 10_000;

/** A reverse proxy answers with these while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface FileSource {
  uri: string;
  headers: Record<string, string>;
}

export interface ApiClient {
  /** Resolves for every HTTP status and transport failure. */
  request<E extends Endpoint>(
    endpoint: E,
    ...options: RequestArguments<E>
  ): Promise<ApiResult<ResponseBody<E>>>;
  setToken(token: string | null): void;
  /** Returns the URL and headers with which an image view or a download reads a server path. */
  getFileSource(path: string): FileSource;
}

interface UntypedRequestOptions extends CommonOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export function createApiClient(baseUrl: string, defaultTimeoutMs = DEFAULT_TIMEOUT_MS): ApiClient {
  const http = axios.create({ baseURL: baseUrl, paramsSerializer: { indexes: null } });
  let sessionToken: string | null = null;

  return {
    async request(endpoint, ...[options]) {
      const { path, query, body, timeoutMs, token, onUploadProgress }: UntypedRequestOptions =
        options ?? {};
      const [method, pathTemplate = ''] = endpoint.split(' ');
      try {
        const { data } = await http.request({
          method,
          url: pathTemplate.replace(/{(\w+)}/g, (_, name) =>
            encodeURIComponent(path?.[name] ?? '')
          ),
          params: query,
          data: body,
          headers: createHeaders(token ?? sessionToken),
          timeout: timeoutMs ?? defaultTimeoutMs,
          onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
        });
        return { ok: true, data };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return error.response ? { ok: false, error: toApiError(error.response) } : OFFLINE_RESULT;
      }
    },
    setToken(token) {
      sessionToken = token;
    },
    getFileSource: path => ({
      uri: http.getUri({ url: path }),
      headers: createHeaders(sessionToken),
    }),
  };
}

function createHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function toApiError({ status, data, headers }: AxiosResponse<Problem | undefined>): ApiError {
  const fallbackCode = GATEWAY_STATUSES.includes(status) ? 'offline' : 'internal_error';
  return {
    status,
    code: data?.code ?? fallbackCode,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}
