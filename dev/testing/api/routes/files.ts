import { defineRoute, getRecord } from 'dev/testing/api/route';
import { buildStoredFile } from 'dev/testing/fileFactories';

export const fileRoutes = [
  defineRoute('POST /files', ({ state, body }) => {
    const { name, type, size } = body.get('file') as File;
    return state.records.files.save(
      buildStoredFile({ name, mimeType: type, sizeBytes: size }),
    );
  }),

  defineRoute('GET /files/{storageId}', ({ state, id }) => {
    const { name } = getRecord(state.records.files, id);
    return new Blob([`content of ${name}`]);
  }),

  defineRoute('GET /files/{storageId}/thumbnail', ({ state, id }) => {
    const { name } = getRecord(state.records.files, id);
    return new Blob([`thumbnail of ${name}`]);
  }),
];
