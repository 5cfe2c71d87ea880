import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { waitUntilReady } from 'dev/scripts/network';
import {
  PYTHON,
  SERVER_DIRECTORY,
  UVICORN_ARGUMENTS,
  type Environment,
} from 'dev/scripts/python';

/** One process of the real API. It can be stopped and started again. */
export class ApiServer {
  readonly url: string;
  /** Everything that the process has written to stdout and stderr. */
  output = '';

  private process: ChildProcess | null = null;

  constructor(
    private readonly port: number,
    readonly environment: Environment,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  async start(): Promise<void> {
    const exitController = new AbortController();
    this.process = spawn(
      PYTHON,
      [...UVICORN_ARGUMENTS, `--port=${this.port}`],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, ...this.environment },
      },
    );
    this.process.stdout?.on('data', chunk => (this.output += chunk));
    this.process.stderr?.on('data', chunk => (this.output += chunk));
    this.process.on('close', () => {
      this.process = null;
      exitController.abort();
    });
    await waitUntilReady(`${this.url}/health`, exitController.signal).catch(
      () => {
        throw new Error(`The API exited during start-up:\n${this.output}`);
      },
    );
  }

  /** Kills the process without a graceful shutdown. */
  async stop(): Promise<void> {
    if (this.process) {
      this.process.kill('SIGKILL');
      await once(this.process, 'close');
    }
  }
}
