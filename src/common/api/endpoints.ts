import type { paths } from './generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the OpenAPI document, for example `GET /spaces/{id}`. */
export type Endpoint = {
  [P in keyof paths]: {
    [M in Method]: paths[P][M] extends { responses: unknown } ? `${Uppercase<M>} ${P}` : never;
  }[Method];
}[keyof paths];

type Operation<E extends Endpoint> = E extends `${infer M} ${infer P extends keyof paths}`
  ? paths[P][Lowercase<M> & Method]
  : never;

type JsonContent<T> = T extends { content: { 'application/json': infer Body } } ? Body : undefined;

type RequestBody<T> =
  | Exclude<JsonContent<T>, undefined>
  | (T extends { content: { 'multipart/form-data': unknown } } ? FormData : never);

type BodyOption<O> = O extends { requestBody?: undefined }
  ? { body?: never }
  : O extends { requestBody?: infer Body }
    ? { body: RequestBody<NonNullable<Body>> }
    : never;

export interface CommonOptions {
  timeoutMs?: number;
  /** Authenticates this request in place of the client's token. */
  token?: string;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export type RequestOptions<E extends Endpoint> = Pick<
  Operation<E>['parameters'],
  'path' | 'query'
> &
  BodyOption<Operation<E>> &
  CommonOptions;

/** The options argument is required only when the endpoint has a required parameter or a body. */
export type RequestArguments<E extends Endpoint> =
  object extends RequestOptions<E> ? [options?: RequestOptions<E>] : [options: RequestOptions<E>];

type Responses<E extends Endpoint> = Operation<E>['responses'];

export type ResponseBody<E extends Endpoint> = JsonContent<
  Responses<E>[keyof Responses<E> & (200 | 201 | 202 | 204)]
>;
