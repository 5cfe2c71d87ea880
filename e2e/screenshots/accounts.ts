import path from 'node:path';

import logins from 'dev/seed/logins.json';

import { MANAGER, PASSWORD, RUN_DIRECTORY } from '../support/run';

export const ACCOUNTS = {
  salesperson: {
    database: 'demo',
    email: logins.salespersonEmail,
    password: logins.password,
  },
  manager: {
    database: 'demo',
    email: logins.managerEmail,
    password: logins.password,
  },
  newManager: { database: 'empty', email: MANAGER.email, password: PASSWORD },
} as const;

export type AccountName = keyof typeof ACCOUNTS;

/** Returns the file with the browser storage of the signed-in account. */
export function getStorageStatePath(accountName: AccountName): string {
  return path.join(RUN_DIRECTORY, `${accountName}.json`);
}

/** Matches every API request except those of the session. */
export function isDataRequest({ pathname }: URL): boolean {
  return pathname.startsWith('/api/') && !pathname.startsWith('/api/auth/');
}
