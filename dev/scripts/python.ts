import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export const UVICORN_ARGUMENTS = [
  '-m',
  'uvicorn',
  '--factory',
  'fieldtally.main:create_app',
  '--no-access-log',
];

export type Environment = Record<string, string>;

export function checkServerPackages(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    throw new Error(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
}

/** Runs a module of server/ or dev/ to completion and returns its stdout. */
export function runPythonModule(
  moduleArguments: string[],
  environment: Environment = {},
  input = '',
): string {
  checkServerPackages();
  const result = spawnSync(PYTHON, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...environment,
      PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev'),
    },
    encoding: 'utf8',
    input,
  });
  if (result.status !== 0) {
    throw result.error ?? new Error(result.stderr.trim() || result.stdout);
  }
  return result.stdout;
}

export function createMigratedDatabase(environment: Environment): void {
  runPythonModule(['database', 'create'], environment);
  runPythonModule(['alembic', 'upgrade', 'head'], environment);
}
