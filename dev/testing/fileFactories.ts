import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { Schemas } from './api/route';

type User = Schemas['User'];
type LockerFile = Schemas['LockerFile'];
type Share = Schemas['Share'];

/** `id` equals `storageId`, because the stand-in's tables are keyed by `id`. */
export type StoredFileRecord = Schemas['StoredFile'] & { id: string };

const LINK_LIFETIME_DAYS = 7;

export function buildStoredFile(
  overrides: Partial<Schemas['StoredFile']> = {},
): StoredFileRecord {
  const storageId = overrides.storageId ?? randomUUID();
  return {
    id: storageId,
    storageId,
    name: 'price-list.pdf',
    mimeType: 'application/pdf',
    kind: 'document',
    sizeBytes: 1_258_291,
    thumbUrl: null,
    ...overrides,
  };
}

export function buildLockerFile(
  owner: User,
  overrides: Partial<LockerFile> = {},
): LockerFile {
  return {
    ...buildStoredFile(),
    id: randomUUID(),
    ownerId: owner.id,
    ownerName: owner.name,
    title: 'Price list',
    tags: ['pricing'],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildShare(
  sender: User,
  file: Pick<LockerFile, 'storageId'>,
  overrides: Partial<Share> = {},
): Share {
  return {
    id: randomUUID(),
    fileId: file.storageId,
    sharedBy: sender.id,
    sharedByName: sender.name,
    recipientEmail: 'dana@harbour.example',
    mailStatus: 'delivered',
    sentAt: new Date().toISOString(),
    expiresAt: dayjs().add(LINK_LIFETIME_DAYS, 'day').toISOString(),
    openedAt: null,
    revokedAt: null,
    ...overrides,
  };
}
