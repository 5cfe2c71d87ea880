import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

import { EventSockets, UNAUTHENTICATED_CLOSE_CODE } from './EventSockets';
import {
  parseRequest,
  writeError,
  writeResult,
  type ReceivedRequest,
} from './http';
import { HttpError, type RouteName, type Schemas } from './route';
import { issueTokens } from './routes/auth';
import { createState } from './state';

/** An in-memory API on a loopback port. Business rules stay in the server. */
export class ApiStandIn {
  readonly state = createState((type, id) => this.sockets.emitEvent(type, id));
  readonly records = this.state.records;

  private readonly server = createServer((request, response) => {
    void this.handleRequest(request, response);
  });
  private readonly requests: ReceivedRequest[] = [];
  private readonly forcedErrors = new Map<RouteName, HttpError>();
  private readonly heldRoutes = new Map<RouteName, Promise<void>>();
  private readonly routesLosingResponse = new Set<RouteName>();
  private readonly unexpectedErrors: unknown[] = [];
  private isReachable = true;

  readonly sockets: EventSockets = new EventSockets(this.server, token => {
    const userId = this.state.accessTokens.get(token) ?? '';
    return this.records.users.get(userId)?.active ?? false;
  });

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    this.server.on('connection', socket => {
      if (!this.isReachable) {
        socket.destroy();
      }
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  /** Rejects if a request had no route or a handler crashed. */
  async stop(): Promise<void> {
    this.setReachable(false);
    await once(this.server.close(), 'close');
    if (this.unexpectedErrors.length > 0) {
      throw this.unexpectedErrors[0];
    }
  }

  /** Stores `user` and returns the tokens of a new session. */
  createSession(user: Schemas['User']): Schemas['SignInResult'] {
    return issueTokens(this.state, this.records.users.save(user).id);
  }

  /** Returns the requests received so far, including the refused ones. */
  getRequests(routeName?: RouteName): ReceivedRequest[] {
    return this.requests.filter(
      request => !routeName || request.route.name === routeName,
    );
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.sockets.dropAll();
      this.server.closeAllConnections();
    }
  }

  setMailFailing(isMailFailing: boolean): void {
    this.state.isMailFailing = isMailFailing;
  }

  expireAccessTokens(): void {
    this.state.accessTokens.clear();
  }

  revokeSessions(): void {
    this.state.accessTokens.clear();
    this.state.refreshTokens.clear();
    this.sockets.closeAll(UNAUTHENTICATED_CLOSE_CODE);
  }

  deactivateUser(user: Schemas['User']): void {
    this.records.users.save({ ...user, active: false });
    this.sockets.closeAll(UNAUTHENTICATED_CLOSE_CODE);
  }

  /** Answers the route with an error until the returned function is called. */
  forceError(
    routeName: RouteName,
    ...error: ConstructorParameters<typeof HttpError>
  ): () => void {
    this.forcedErrors.set(routeName, new HttpError(...error));
    return () => this.forcedErrors.delete(routeName);
  }

  /** Keeps the route's requests in flight until the returned function is called. */
  holdRequests(routeName: RouteName): () => void {
    let releaseRequests = () => {};
    this.heldRoutes.set(
      routeName,
      new Promise(resolve => (releaseRequests = resolve)),
    );
    return releaseRequests;
  }

  /** Applies the route's next request, then drops the connection. */
  loseNextResponse(routeName: RouteName): void {
    this.routesLosingResponse.add(routeName);
  }

  private async runRoute(request: ReceivedRequest): Promise<unknown> {
    const { route, id, query, body, accessToken } = request;
    await this.heldRoutes.get(route.name);
    const forcedError = this.forcedErrors.get(route.name);
    if (forcedError) {
      throw forcedError;
    }
    return route.handleRequest(
      { state: this.state, id, query, body: body as never },
      accessToken,
    );
  }

  private async handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    // A reused connection could outlive `setReachable(false)` in the client.
    response.shouldKeepAlive = false;
    try {
      const request = await parseRequest(message);
      this.requests.push(request);
      const result = await this.runRoute(request);
      if (this.routesLosingResponse.delete(request.route.name)) {
        response.destroy();
      } else {
        await writeResult(response, result);
      }
    } catch (error) {
      if (error instanceof HttpError) {
        writeError(response, error);
      } else if (error !== message.errored) {
        this.unexpectedErrors.push(error);
        response.destroy();
      }
    }
  }
}
