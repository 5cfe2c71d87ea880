import type { StoredFileRecord } from 'dev/testing/fileFactories';

import type { Schemas } from './route';

/** Records by id. */
class Table<Item extends { id: string }> extends Map<string, Item> {
  save(record: Item): Item {
    this.set(record.id, record);
    return record;
  }

  list(): Item[] {
    return [...this.values()];
  }
}

function createRecords() {
  return {
    users: new Table<Schemas['User']>(),
    entries: new Table<Schemas['Entry']>(),
    products: new Table<Schemas['Product']>(),
    organizations: new Table<Schemas['Organization']>(),
    quotations: new Table<Schemas['Quotation']>(),
    files: new Table<StoredFileRecord>(),
    lockerFiles: new Table<Schemas['LockerFile']>(),
    shares: new Table<Schemas['Share']>(),
    feedback: new Table<Schemas['Feedback']>(),
    stakeholders: new Table<Schemas['Stakeholder']>(),
  };
}

export type Records = ReturnType<typeof createRecords>;

export interface ApiState {
  records: Records;
  /** Changed passwords by user id. Other users have `TEST_PASSWORD`. */
  passwords: Map<string, string>;
  /** User ids by token. */
  accessTokens: Map<string, string>;
  refreshTokens: Map<string, string>;
  sentMail: { recipient: string; subject: string }[];
  isMailFailing: boolean;
  /** Sends a change event to every authenticated socket. */
  emitEvent(type: string, id: string): void;
}

export function createState(emitEvent: ApiState['emitEvent']): ApiState {
  return {
    records: createRecords(),
    passwords: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    sentMail: [],
    isMailFailing: false,
    emitEvent,
  };
}

/** Returns whether the message was delivered. */
export function sendMail(
  state: ApiState,
  recipient: string,
  subject: string,
): boolean {
  if (!state.isMailFailing) {
    state.sentMail.push({ recipient, subject });
  }
  return !state.isMailFailing;
}
