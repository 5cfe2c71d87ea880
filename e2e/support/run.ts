import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, type Environment } from 'dev/scripts/python';
import {
  getDatabaseUrl,
  getServerEnvironment,
} from 'dev/scripts/serverEnvironment';

const RUN_NAME = `fieldtally_e2e_${process.env.E2E_RUN_ID}`;

export const RUN_DIRECTORY = path.join(tmpdir(), RUN_NAME);
export const BUILD_DIRECTORY = path.join(RUN_DIRECTORY, 'preview');
export const VITE_CONFIG_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/preview/vite.config.mts',
);

/** The migrated database that each test's database is copied from. */
export const TEMPLATE_DATABASE_NAME = RUN_NAME;

export const PASSWORD = 'correct horse battery';

/** The only user of a fresh organisation. */
export const MANAGER = { name: 'Maya Chen', email: 'maya@company.example' };

export function getTestEnvironment(
  databaseName: string,
  ports?: { apiPort: number; smtpPort: number },
): Environment {
  const environment = getServerEnvironment({
    databaseUrl: getDatabaseUrl(databaseName),
    storageDirectory: path.join(RUN_DIRECTORY, databaseName),
    ...ports,
  });
  return {
    ...environment,
    PASSWORD_HASH_ROUNDS: '4',
    // Every test starts an API process, which cached bytecode speeds up.
    PYTHONDONTWRITEBYTECODE: '',
  };
}
