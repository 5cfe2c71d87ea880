import path from 'node:path';

import { LOOPBACK_HOST } from './network';
import { ROOT_DIRECTORY, SERVER_DIRECTORY, UVICORN_ARGUMENTS } from './python';
import { DATABASE_URL, getServerEnvironment } from './serverEnvironment';

const DEFAULT_PORTS = {
  API_PORT: 8000,
  PREVIEW_PORT: 5173,
  METRO_PORT: 8081,
  INBOX_PORT: 1080,
  SMTP_PORT: 1025,
};

export type PortName = keyof typeof DEFAULT_PORTS;

export interface Service {
  name: string;
  command: string;
  cwd?: string;
  portNames: PortName[];
  /** Answers with a 2xx status once the service is ready. */
  readinessUrl?: string;
}

export function getPort(name: PortName): number {
  return Number(process.env[name] ?? DEFAULT_PORTS[name]);
}

export function getUrl(name: PortName): string {
  return `http://${LOOPBACK_HOST}:${getPort(name)}`;
}

/** Each database has its own uploads. */
export const STORAGE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'dev/.data',
  path.basename(DATABASE_URL.replace(/\?.*/, '')),
);

export const SERVER_ENVIRONMENT = getServerEnvironment({
  databaseUrl: DATABASE_URL,
  apiPort: getPort('API_PORT'),
  storageDirectory: STORAGE_DIRECTORY,
  smtpPort: getPort('SMTP_PORT'),
});

export const SERVICES: Service[] = [
  {
    name: 'api',
    command: `.venv/bin/python ${UVICORN_ARGUMENTS.join(' ')} --port ${getPort(
      'API_PORT',
    )} --log-level warning --reload --reload-dir fieldtally`,
    cwd: SERVER_DIRECTORY,
    portNames: ['API_PORT'],
    readinessUrl: `${getUrl('API_PORT')}/health`,
  },
  {
    name: 'worker',
    command:
      '.venv/bin/python -m celery --quiet --app fieldtally.worker worker --pool solo --beat',
    cwd: SERVER_DIRECTORY,
    portNames: [],
  },
  {
    name: 'metro',
    command: `react-native start --no-interactive --host ${LOOPBACK_HOST} --port ${getPort(
      'METRO_PORT',
    )}`,
    portNames: ['METRO_PORT'],
    readinessUrl: `${getUrl('METRO_PORT')}/status`,
  },
  {
    name: 'preview',
    command: `vite --config dev/preview/vite.config.mts --logLevel warn --port ${getPort(
      'PREVIEW_PORT',
    )}`,
    portNames: ['PREVIEW_PORT'],
    readinessUrl: getUrl('PREVIEW_PORT'),
  },
  {
    name: 'inbox',
    command: `maildev --silent --ip ${LOOPBACK_HOST} --smtp ${getPort(
      'SMTP_PORT',
    )} --web ${getPort('INBOX_PORT')}`,
    portNames: ['SMTP_PORT', 'INBOX_PORT'],
    readinessUrl: getUrl('INBOX_PORT'),
  },
];
