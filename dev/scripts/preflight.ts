import { getPort, type PortName } from './developmentServices';
import { isListening, isPortFree } from './network';
import { checkServerPackages } from './python';
import { REDIS_URL } from './serverEnvironment';

const DEFAULT_REDIS_PORT = 6379;

async function checkRedis(): Promise<void> {
  const { hostname, port } = new URL(REDIS_URL);
  if (!(await isListening(Number(port || DEFAULT_REDIS_PORT), hostname))) {
    throw new Error(
      'Redis is not reachable: start it, or set REDIS_URL to a running server.',
    );
  }
}

async function checkPort(name: PortName): Promise<void> {
  if (!(await isPortFree(getPort(name)))) {
    throw new Error(
      `Port ${getPort(
        name,
      )} is not available: stop the program that uses it, or set ${name} to a free port.`,
    );
  }
}

/** Rejects with a one-line message that names the fix. */
export async function checkPrerequisites(portNames: PortName[]): Promise<void> {
  checkServerPackages();
  await checkRedis();
  for (const name of portNames) {
    await checkPort(name);
  }
}
