// Checks on a temporary database that the migrations match the models, and that
// the demo data loads.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createMigratedDatabase, runPythonModule } from './python';
import { getDatabaseUrl, getServerEnvironment } from './serverEnvironment';

const storageDirectory = mkdtempSync(path.join(tmpdir(), 'fieldtally-'));
const environment = getServerEnvironment({
  databaseUrl: getDatabaseUrl(`fieldtally_check_${process.pid}`),
  storageDirectory,
});

try {
  createMigratedDatabase(environment);
  process.stdout.write(runPythonModule(['alembic', 'check'], environment));
  process.stdout.write(runPythonModule(['seed'], environment));
} finally {
  rmSync(storageDirectory, { recursive: true });
  runPythonModule(['database', 'drop'], environment);
}
