import { randomUUID } from 'node:crypto';

import { getPage, listRecords } from 'dev/testing/api/lists';
import { defineRoute, getRecord } from 'dev/testing/api/route';
import { sendMail } from 'dev/testing/api/state';
import { buildLockerFile, buildShare } from 'dev/testing/fileFactories';
import { lockerResource } from 'src/offline/resources/locker';
import { shareResource } from 'src/offline/resources/shares';

/** Records of the same millisecond are listed in reverse order of insertion. */
export const lockerRoutes = [
  defineRoute('GET /locker-files', ({ state, query }) => {
    const files = state.records.lockerFiles.list().reverse();
    return getPage(listRecords(lockerResource, files, query), query);
  }),

  defineRoute('POST /locker-files', ({ state, user, body }) => {
    const storedFile = getRecord(state.records.files, body.storageId);
    const id = randomUUID();
    state.emitEvent('locker.created', id);
    return state.records.lockerFiles.save(
      buildLockerFile(user, { ...storedFile, ...body, id }),
    );
  }),

  defineRoute('GET /locker-files/{id}', ({ state, id }) =>
    getRecord(state.records.lockerFiles, id),
  ),

  defineRoute('PUT /locker-files/{id}', ({ state, id, body }) => {
    const file = getRecord(state.records.lockerFiles, id);
    state.emitEvent('locker.updated', id);
    return state.records.lockerFiles.save({ ...file, ...body });
  }),

  defineRoute('DELETE /locker-files/{id}', ({ state, id }) => {
    const { storageId } = getRecord(state.records.lockerFiles, id);
    state.records.lockerFiles.delete(id);
    state.records.files.delete(storageId);
    state.emitEvent('locker.deleted', id);
  }),

  defineRoute('POST /files/{storageId}/share', ({ state, user, id, body }) => {
    const file = getRecord(state.records.files, id);
    const recipientEmail = body.recipientEmail ?? null;
    const share = buildShare(user, file, { recipientEmail, mailStatus: null });
    if (recipientEmail) {
      const isDelivered = sendMail(state, recipientEmail, file.name);
      share.mailStatus = isDelivered ? 'delivered' : 'retrying';
    }
    state.records.shares.save(share);
    state.emitEvent('share.created', share.id);
    return { ...share, url: `https://fieldtally.example/shared/${share.id}` };
  }),

  defineRoute('GET /shares', ({ state, user, query }) => {
    const shares = state.records.shares
      .list()
      .filter(({ sharedBy }) => user.role === 'manager' || sharedBy === user.id)
      .reverse();
    const filters = { fileId: query.fileId ?? '' };
    return getPage(listRecords(shareResource, shares, filters), query);
  }),

  defineRoute('GET /shares/{id}', ({ state, id }) =>
    getRecord(state.records.shares, id),
  ),

  defineRoute('POST /shares/{id}/revoke', ({ state, id }) => {
    const share = getRecord(state.records.shares, id);
    state.emitEvent('share.updated', id);
    const revokedAt = new Date().toISOString();
    return state.records.shares.save({ ...share, revokedAt });
  }),
];
