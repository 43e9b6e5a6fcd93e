import { ApiError } from '@/services/api/errors';
import type { ApiMethod, ApiPath, RequestInput, ResponseBody } from '@/services/api/operationTypes';
import type { FileUpload } from '@/services/api/transport';
import type { Permission } from '@/types/api';

import { createDeactivatedError, findUserByToken, requirePermission } from './access';
import { requireFound } from './refusals';
import type { ApiState, StoredUser } from './state';

/** The state, the caller and the time at which a command takes effect. */
export interface Scope {
  state: ApiState;
  user: StoredUser;
  now: string;
}

export interface ApiRequest {
  method: string;
  url: string;
  authorization: string | undefined;
  body?: unknown;
  upload?: FileUpload;
}

type RouteInput<Method extends ApiMethod, Path extends ApiPath<Method>> = Required<
  RequestInput<Method, Path>
> & {
  /** Set for a multipart operation. */
  upload: FileUpload;
};

type RouteOutput<Method extends ApiMethod, Path extends ApiPath<Method>> =
  ResponseBody<Method, Path> extends undefined ? void : ResponseBody<Method, Path>;

export interface Route {
  method: ApiMethod;
  path: string;
  handle: (state: ApiState, request: ApiRequest, input: unknown) => unknown;
}

/** The operations through which a deactivated user's device still uploads its queue. */
const uploadPaths = ['/sync', '/work-records/{id}/photos'];

/** handle refuses a request by throwing ApiError, and must do so before it changes the state. */
export function defineRoute<Method extends ApiMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  permission: Permission,
  handle: (scope: Scope, input: RouteInput<Method, Path>) => RouteOutput<Method, Path>,
): Route {
  return {
    method,
    path,
    handle: (state, request, input) => {
      const user = findUserByToken(state, request.authorization?.replace('Bearer ', ''));
      if (!user) {
        throw new ApiError(401, { code: 'invalid_token', message: 'bearer token is missing or invalid' });
      }
      if (!user.active && !uploadPaths.includes(path)) {
        throw createDeactivatedError();
      }
      requirePermission(user, permission);
      return handle({ state, user, now: new Date().toISOString() }, input as RouteInput<Method, Path>);
    },
  };
}

export function definePublicRoute<Method extends ApiMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  handle: (state: ApiState, input: RouteInput<Method, Path>) => RouteOutput<Method, Path>,
): Route {
  return {
    method,
    path,
    handle: (state, _request, input) => handle(state, input as RouteInput<Method, Path>),
  };
}

const UUID_PATTERN = /[0-9a-f-]{36}/;

/** Returns the response body of the route that matches request. */
export function routeRequest(routes: Route[], state: ApiState, request: ApiRequest): unknown {
  const { pathname, searchParams } = new URL(request.url);
  const [id] = UUID_PATTERN.exec(pathname) ?? [];
  const routePath = pathname.replace(UUID_PATTERN, '{id}');
  const route = routes.find(
    ({ method, path }) => method === request.method.toLowerCase() && path === routePath,
  );
  const input = { path: { id }, query: parseQuery(searchParams), body: request.body, upload: request.upload };
  return requireFound(route, 'route', `${request.method} ${pathname}`).handle(state, request, input);
}

const arrayParameters = ['type_ids', 'statuses'];
const jsonParameters = ['limit', 'zoom', 'lat', 'lng', 'needs_review'];

function parseQuery(searchParams: URLSearchParams): Record<string, unknown> {
  const query: Record<string, unknown> = {};
  searchParams.forEach((value, name) => {
    if (arrayParameters.includes(name)) {
      query[name] = searchParams.getAll(name);
    } else {
      query[name] = jsonParameters.includes(name) ? JSON.parse(value) : value;
    }
  });
  return query;
}
