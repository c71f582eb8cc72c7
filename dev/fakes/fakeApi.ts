import type { ApiClient } from '~common/api/apiClient';
import type { ApiError, ApiResult } from '~common/api/apiResult';
import type { Endpoint, RequestOptions, ResponseBody, CommonOptions } from '~common/api/endpoints';

type Handler<E extends Endpoint> = (
  options: RequestOptions<E>
) => ApiResult<ResponseBody<E>> | Promise<ApiResult<ResponseBody<E>>>;

export const createSuccess = <Data>(data: Data) => ({ ok: true, data }) as const;

export const createFailure = (code: ApiError['code'], details: Omit<ApiError, 'code'> = {}) =>
  ({ ok: false, error: { code, ...details } }) as const;

/** Records every request. An endpoint without a handler answers `not_found`. */
export function createFakeApi() {
  const handlers = new Map<Endpoint, unknown>();
  const requests: { endpoint: Endpoint; options: unknown; token: string | null }[] = [];
  let token: string | null = null;

  const api: ApiClient = {
    async request(endpoint, ...[options]) {
      const commonOptions: CommonOptions = options ?? {};
      requests.push({ endpoint, options: commonOptions, token: commonOptions.token ?? token });
      const handler = handlers.get(endpoint) as Handler<typeof endpoint> | undefined;
      const handlerOptions = (options ?? {}) as RequestOptions<typeof endpoint>;
      return handler ? handler(handlerOptions) : createFailure('not_found', { status: 404 });
    },
    setToken(newToken) {
      token = newToken;
    },
    getFileSource: path => ({
      uri: `https://mildair.example.com${path}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
  };

  return {
    ...api,
    requests,
    setHandler<E extends Endpoint>(endpoint: E, handler: Handler<E>) {
      handlers.set(endpoint, handler);
    },
    /** Returns the options of each request to `endpoint`, oldest first. */
    getRequests: <E extends Endpoint>(endpoint: E) =>
      requests
        .filter(request => request.endpoint === endpoint)
        .map(request => request.options as RequestOptions<E>),
  };
}
