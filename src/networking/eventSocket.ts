import { getBackoffDelayMs } from 'src/utils/backoff';

import type { GetAccessToken } from './accessToken';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface ChangeEvent {
  /** `<subject>.<action>`, such as `entry.created`. */
  type: string;
  id: string;
}

interface EventSocketOptions {
  apiUrl: string;
  getAccessToken: GetAccessToken;
  onReady(): void;
  onEvent(event: ChangeEvent): void;
  /** The token expired, or the session or its user changed. */
  onUnauthorized(): void;
}

export interface EventSocket {
  /** Connects, and reconnects with back-off until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  isReady(): boolean;
}

export function createEventSocket(options: EventSocketOptions): EventSocket {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/events`;
  let socket: WebSocket | null = null;
  let isReady = false;
  let failureCount = 0;
  /** The one pending step: reconnect, heartbeat or response timeout. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(runStep: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(runStep, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    const previousSocket = socket;
    socket = null;
    isReady = false;
    previousSocket?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    failureCount += 1;
    scheduleStep(connect, getBackoffDelayMs(failureCount));
  }

  function sendHeartbeat(): void {
    socket?.send(JSON.stringify({ type: 'ping' }));
    scheduleStep(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function handleMessage(message: ChangeEvent): void {
    if (message.type !== 'ready' && message.type !== 'pong') {
      options.onEvent(message);
      return;
    }
    scheduleStep(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (message.type === 'ready') {
      isReady = true;
      failureCount = 0;
      options.onReady();
    }
  }

  function connect(): void {
    if (socket) {
      return;
    }
    const connection = new WebSocket(url);
    const isCurrent = (): boolean => socket === connection;
    socket = connection;
    scheduleStep(scheduleReconnect, RESPONSE_TIMEOUT_MS);

    connection.onopen = async () => {
      // Android ignores `close` while a socket is still connecting.
      if (!isCurrent()) {
        connection.close();
        return;
      }
      try {
        const accessToken = await options.getAccessToken();
        connection.send(JSON.stringify({ accessToken }));
      } catch {
        connection.close();
      }
    };
    connection.onmessage = ({ data }) => {
      if (isCurrent()) {
        handleMessage(JSON.parse(data));
      }
    };
    connection.onerror = () => {
      if (isCurrent()) {
        scheduleReconnect();
      }
    };
    connection.onclose = ({ code }) => {
      if (!isCurrent()) {
        return;
      }
      scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        options.onUnauthorized();
      }
    };
  }

  return { connect, disconnect, isReady: () => isReady };
}
