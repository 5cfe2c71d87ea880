import type { components, paths } from 'src/networking/generated/schema';

import type { ApiState } from './state';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** An operation of the OpenAPI document, such as `PUT /entries/{id}`. */
export type RouteName = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends undefined
      ? never
      : `${Uppercase<M>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<Name> = Name extends `${infer M} ${infer P extends keyof paths}`
  ? paths[P][Lowercase<M> & Method]
  : never;

type JsonContent<Message, Fallback> = Message extends {
  content: { 'application/json': infer Content };
}
  ? Content
  : Fallback;

type RequestBody<Name> = Operation<Name> extends { requestBody?: infer Body }
  ? JsonContent<NonNullable<Body>, FormData>
  : never;

type ResponseBody<Name> = Operation<Name> extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)], Blob | void>
  : never;

interface PublicRequest<Body> {
  state: ApiState;
  /** The route's path parameter, or an empty string if it has none. */
  id: string;
  query: Record<string, string | undefined>;
  body: Body;
}

interface AuthenticatedRequest<Body> extends PublicRequest<Body> {
  user: Schemas['User'];
}

export interface Route {
  name: RouteName;
  handleRequest(request: PublicRequest<never>, accessToken: string): unknown;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    readonly fields?: Schemas['ErrorBody']['fields'],
  ) {
    super(`Request failed with status=${status} code=${code}`);
  }
}

export function definePublicRoute<Name extends RouteName>(
  name: Name,
  handleRequest: (
    request: PublicRequest<RequestBody<Name>>,
  ) => ResponseBody<Name>,
): Route {
  return { name, handleRequest };
}

/** Defines a route that requires an access token. */
export function defineRoute<Name extends RouteName>(
  name: Name,
  handleRequest: (
    request: AuthenticatedRequest<RequestBody<Name>>,
  ) => ResponseBody<Name>,
): Route {
  return {
    name,
    handleRequest: (request, accessToken) =>
      handleRequest({
        ...request,
        user: getActiveUser(
          request.state,
          request.state.accessTokens.get(accessToken),
        ),
      }),
  };
}

export function getActiveUser(state: ApiState, userId = ''): Schemas['User'] {
  const user = state.records.users.get(userId);
  if (!user) {
    throw new HttpError(401, 'unauthenticated');
  }
  if (!user.active) {
    throw new HttpError(403, 'disabled');
  }
  return user;
}

export function getRecord<Item>(table: Map<string, Item>, id: string): Item {
  const record = table.get(id);
  if (!record) {
    throw new HttpError(404, 'not_found');
  }
  return record;
}
