import type { paths } from '@/types/api';

export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for Method. */
export type ApiPath<Method extends ApiMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type Operation<Method extends ApiMethod, Path extends keyof paths> = paths[Path][Method];

type ParametersOf<Definition> = Definition extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOf<Definition> = Definition extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : { body?: never };

/** The path parameters, query and JSON body of an operation. */
export type RequestInput<Method extends ApiMethod, Path extends keyof paths> = ParametersOf<
  Operation<Method, Path>
> &
  BodyOf<Operation<Method, Path>>;

/** The options argument, which is optional when the operation requires no input. */
export type RequestArguments<Method extends ApiMethod, Path extends keyof paths> =
  object extends RequestInput<Method, Path>
    ? [options?: RequestInput<Method, Path> & { timeoutMs?: number }]
    : [options: RequestInput<Method, Path> & { timeoutMs?: number }];

export interface UntypedRequestOptions {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  timeoutMs?: number;
}

type SuccessResponse<Definition> = Definition extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 204)]
  : never;

type ContentOf<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : Response extends { content: { 'text/csv': unknown } }
    ? Uint8Array<ArrayBuffer>
    : undefined;

export type ResponseBody<Method extends ApiMethod, Path extends keyof paths> = ContentOf<
  SuccessResponse<Operation<Method, Path>>
>;
