import type { Environment } from './python';

interface ServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  /** The ports may be omitted for commands that serve and send nothing. */
  apiPort?: number;
  smtpPort?: number;
}

const UNUSED_PORT = 1;

/** Without a host and a role, this is the local server and the current user. */
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql:///fieldtally_dev';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

/** Returns the URL of `databaseName` on the server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the server's settings for development and end-to-end tests. */
export function getServerEnvironment(options: ServerOptions): Environment {
  return {
    DATABASE_URL: options.databaseUrl,
    REDIS_URL,
    SECRET_KEY: 'fieldtally-development-only-7c1e9b54d0a3f862',
    PUBLIC_URL: `http://127.0.0.1:${options.apiPort ?? UNUSED_PORT}`,
    STORAGE_DIRECTORY: options.storageDirectory,
    MAIL_FROM: 'no-reply@fieldtally.example',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort ?? UNUSED_PORT),
    SMTP_SECURITY: 'none',
  };
}
