import { createFinalURL, createQuerySerializer, defaultPathSerializer } from 'openapi-fetch';

import { ApiError, ConnectionError } from './errors';
import type {
  ApiMethod,
  ApiPath,
  RequestArguments,
  ResponseBody,
  UntypedRequestOptions,
} from './operationTypes';
import type { LocalFile, Transport } from './transport';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_UPLOAD_TIMEOUT_MS = 120_000;

type SendRequest<Method extends ApiMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: RequestArguments<Method, Path>
) => Promise<ResponseBody<Method, Path>>;

export interface UploadOptions {
  path?: { id: string };
  file: LocalFile;
  fields?: Record<string, string>;
  timeoutMs?: number;
  onProgress?: (fraction: number) => void;
  /** Set for an operation that answers with CSV. */
  expectsCsv?: boolean;
}

/**
 * The API, typed from its OpenAPI file: `api.get('/assets/{id}', { path: { id } })`.
 * Every call rejects with ApiError or ConnectionError.
 */
export interface ApiClient {
  get: SendRequest<'get'>;
  post: SendRequest<'post'>;
  put: SendRequest<'put'>;
  patch: SendRequest<'patch'>;
  delete: SendRequest<'delete'>;
  upload: <Path extends ApiPath<'post'>>(
    path: Path,
    options: UploadOptions,
  ) => Promise<ResponseBody<'post', Path>>;
  /** The URL and headers with which a native loader, such as expo-image, gets the resource at path. */
  getResource: (path: string) => { uri: string; headers: Record<string, string> };
}

export interface ApiClientOptions {
  baseUrl: string;
  transport: Transport;
  getToken: () => string | undefined;
  /** Observes the end of every call: undefined after a success. */
  onSettled?: (error: ApiError | ConnectionError | undefined) => void;
}

const querySerializer = createQuerySerializer();

export function createApiClient({ baseUrl, transport, getToken, onSettled }: ApiClientOptions): ApiClient {
  function getHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  function buildUrl(path: string, params: Pick<UntypedRequestOptions, 'path' | 'query'>): string {
    return createFinalURL(path, { baseUrl, params, querySerializer, pathSerializer: defaultPathSerializer });
  }

  async function runCall<Body>(
    timeoutMs: number,
    send: (signal: AbortSignal) => Promise<unknown>,
  ): Promise<Body> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const body = await send(controller.signal);
      onSettled?.(undefined);
      return body as Body;
    } catch (cause) {
      const error = cause instanceof ApiError ? cause : new ConnectionError(String(cause), { cause });
      onSettled?.(error);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  function createSender<Method extends ApiMethod>(method: Method): SendRequest<Method> {
    return (path, ...[typedOptions]) => {
      const options = (typedOptions ?? {}) as UntypedRequestOptions;
      return runCall(options.timeoutMs ?? DEFAULT_TIMEOUT_MS, async (signal) => {
        const hasBody = options.body !== undefined;
        const response = await transport.fetch(
          new Request(buildUrl(path, options), {
            method: method.toUpperCase(),
            headers: hasBody ? { ...getHeaders(), 'Content-Type': 'application/json' } : getHeaders(),
            body: hasBody ? JSON.stringify(options.body) : undefined,
            signal,
          }),
        );
        // CSV stays as bytes, because decoding drops the byte-order mark that spreadsheets need.
        if (response.ok && response.headers.get('Content-Type')?.startsWith('text/csv')) {
          return new Uint8Array(await response.arrayBuffer());
        }
        return parseResponse(response.status, await response.text());
      });
    };
  }

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
    upload: (path, { file, fields = {}, onProgress = () => {}, ...options }) =>
      runCall(options.timeoutMs ?? DEFAULT_UPLOAD_TIMEOUT_MS, async (signal) => {
        const url = buildUrl(path, options);
        const response = await transport.uploadFile({
          url,
          headers: getHeaders(),
          file,
          fields,
          signal,
          onProgress,
        });
        // An upload's reply arrives as text, and only some platforms keep its byte-order mark.
        if (options.expectsCsv && response.status === 200) {
          return new TextEncoder().encode(response.body.replace(/^\ufeff?/, '\ufeff'));
        }
        return parseResponse(response.status, response.body);
      }),
    getResource: (path) => {
      const url = baseUrl + path;
      return { uri: transport.resolveResourceUri?.(url) ?? url, headers: getHeaders() };
    },
  };
}

/** A reply that is not the API's JSON, such as a captive portal's page, throws and so counts as no connection. */
function parseResponse(status: number, text: string): unknown {
  if (status === 204) {
    return undefined;
  }
  const body = JSON.parse(text);
  if (status < 400) {
    return body;
  }
  if (status < 500 && typeof body.code === 'string') {
    throw new ApiError(status, body);
  }
  throw new Error(`server responded with status ${status}`);
}
