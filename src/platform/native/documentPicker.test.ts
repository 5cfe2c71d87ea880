import { Platform } from 'react-native';

import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { createFakeBlobFileSystem } from './testing/fakeBlobFileSystem';

const PDF_TYPE = {
  UTType: 'com.adobe.pdf',
  mimeType: 'application/pdf',
  preferredFilenameExtension: 'pdf',
};
const UNKNOWN_TYPE = {
  UTType: null,
  mimeType: null,
  preferredFilenameExtension: null,
};

let library;
let pickDocument;

function selectDocument(name, type) {
  library.pick.mockResolvedValue([{ uri: 'content://drive/1', name, type }]);
}

beforeEach(() => {
  const fs = createFakeBlobFileSystem();
  fs.seedFile('/Caches/copy/document', 'prices');
  library = {
    errorCodes: {
      OPERATION_CANCELED: 'OPERATION_CANCELED',
      IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    },
    types: { csv: ['text/csv', 'text/comma-separated-values'] },
    isKnownType: ({ value }) =>
      value.endsWith('pdf') ? PDF_TYPE : UNKNOWN_TYPE,
    pick: jest.fn(),
    keepLocalCopy: jest.fn(async () => [
      { status: 'success', localUri: 'file:///Caches/copy/document' },
    ]),
  };
  selectDocument('価格表.pdf', 'application/pdf');
  ({ pickDocument } = createDocumentPicker(library, createFileSystem(fs)));
});

it('returns a local copy under the original name', async () => {
  expect(await pickDocument(['pdf'])).toEqual({
    path: expect.stringMatching(/^cache\/picked\/.+\.pdf$/),
    name: '価格表.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 6,
  });
});

it.each([
  ['ios', ['pdf'], ['com.adobe.pdf']],
  ['android', ['pdf', 'unknown'], ['application/pdf']],
  ['android', ['csv'], ['text/csv', 'text/comma-separated-values']],
])('on %s, filters %j by %j', async (os, extensions, expectedTypes) => {
  jest.replaceProperty(Platform, 'OS', os);

  await pickDocument(extensions);

  expect(library.pick).toHaveBeenCalledWith({ type: expectedTypes });
});

it.each([
  ['Prices', 'application/pdf', 'Prices.pdf'],
  [null, 'application/pdf', 'Document.pdf'],
  [null, null, 'Document'],
])('names name=%p type=%p as %p', async (name, type, expectedName) => {
  selectDocument(name, type);

  expect((await pickDocument(['pdf'])).name).toBe(expectedName);
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'resolves to null on code=%s',
  async code => {
    library.pick.mockRejectedValue({ code });

    expect(await pickDocument(['pdf'])).toBeNull();
  },
);

it('rejects a failed copy with code=unreadable', async () => {
  library.keepLocalCopy.mockResolvedValue([{ status: 'error' }]);

  await expect(pickDocument(['pdf'])).rejects.toMatchObject({
    code: 'unreadable',
  });
});
