import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 50;

/** Binds `port`, releases it and returns it. Port 0 selects a free one. */
export async function probePort(port: number): Promise<number> {
  const server = createServer();
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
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
