import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 50;
const MIN_TEST_PORT = 20_000;
const MAX_TEST_PORT = 32_000;

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns a port below the ephemeral range. The system could assign a port
 * inside that range to another process before the caller binds it.
 */
export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_TEST_PORT, MAX_TEST_PORT);
  return (await isPortFree(port)) ? port : findFreePort();
}

export async function isListening(
  port: number,
  host = LOOPBACK_HOST,
): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Polls `url` until it answers with a 2xx status. Rejects on abort. */
export async function waitUntilReady(
  url: string,
  signal: AbortSignal,
): Promise<void> {
  const isReady = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
