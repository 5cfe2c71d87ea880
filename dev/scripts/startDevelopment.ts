import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import logins from 'dev/seed/logins.json';

import {
  getUrl,
  SERVER_ENVIRONMENT,
  SERVICES,
  STORAGE_DIRECTORY,
  type Service,
} from './developmentServices';
import { waitUntilReady } from './network';
import { checkPrerequisites } from './preflight';
import { createMigratedDatabase, runPythonModule } from './python';

function printSummary(hasMetro: boolean): void {
  const previewUrl = getUrl('PREVIEW_PORT');
  console.log(`
Fieldtally is running. Ctrl-C stops it.

  Preview      ${previewUrl} (in a phone frame: ${previewUrl}/phone.html)
  API          ${getUrl('API_PORT')}
  Mail inbox   ${getUrl('INBOX_PORT')}
  Metro        ${hasMetro ? getUrl('METRO_PORT') : 'not started'}

  Manager      ${logins.managerEmail}
  Salesperson  ${logins.salespersonEmail}
  Password     ${logins.password}
`);
}

/** Runs until Ctrl-C, or until one service exits, which stops the others. */
async function runServices(
  services: Service[],
  onReady: () => void,
): Promise<void> {
  const { result } = concurrently(
    services.map(({ name, command, cwd }) => ({
      name,
      command,
      cwd,
      env: SERVER_ENVIRONMENT,
    })),
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  const exitController = new AbortController();
  Promise.all(
    services
      .flatMap(service => service.readinessUrl ?? [])
      .map(url => waitUntilReady(url, exitController.signal)),
  ).then(onReady, () => undefined);
  // concurrently has already printed each service's exit code.
  await result.catch(() => (process.exitCode = 1));
  exitController.abort();
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({
    options: { 'no-metro': { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const hasMetro = !values['no-metro'];
  const services = SERVICES.filter(({ name }) => hasMetro || name !== 'metro');
  await checkPrerequisites(services.flatMap(service => service.portNames));

  if (values.reset) {
    runPythonModule(['database', 'drop'], SERVER_ENVIRONMENT);
    rmSync(STORAGE_DIRECTORY, { recursive: true, force: true });
  }
  createMigratedDatabase(SERVER_ENVIRONMENT);
  process.stdout.write(runPythonModule(['seed'], SERVER_ENVIRONMENT));

  await runServices(services, () => printSummary(hasMetro));
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
