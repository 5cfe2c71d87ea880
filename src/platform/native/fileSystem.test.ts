import { createFileSystem } from './fileSystem';
import { createFakeBlobFileSystem } from './testing/fakeBlobFileSystem';

const SOURCE = '/Caches/fieldtally/picked/a.pdf';
const DESTINATION = '/Documents/fieldtally/outbox/user-1/a.pdf';

let fs;
let fileSystem;

beforeEach(() => {
  fs = createFakeBlobFileSystem();
  fileSystem = createFileSystem(fs);
  fs.seedFile(SOURCE, 'new');
});

describe('copyFile', () => {
  it('creates the parent directories of the destination', async () => {
    await fileSystem.copyFile(
      'cache/picked/a.pdf',
      'documents/outbox/user-1/a.pdf',
    );

    expect(Object.fromEntries(fs.files)).toEqual({
      [SOURCE]: 'new',
      [DESTINATION]: 'new',
    });
  });

  it('replaces an existing destination', async () => {
    fs.seedFile(DESTINATION, 'old');

    await fileSystem.copyFile(
      'cache/picked/a.pdf',
      'documents/outbox/user-1/a.pdf',
    );

    expect(fs.files.get(DESTINATION)).toBe('new');
  });

  it('keeps the destination when the source is missing', async () => {
    fs.seedFile(DESTINATION, 'old');

    await expect(
      fileSystem.copyFile('cache/missing', 'documents/outbox/user-1/a.pdf'),
    ).rejects.toThrow('No file');

    expect(fs.files.get(DESTINATION)).toBe('old');
  });

  it('keeps a file that is copied onto itself', async () => {
    await fileSystem.copyFile('cache/picked/a.pdf', 'cache/picked/a.pdf');

    expect(fs.files.get(SOURCE)).toBe('new');
  });
});

describe('removePath', () => {
  it('removes a directory tree', async () => {
    await fileSystem.removePath('cache/');

    expect(fs.files.size).toBe(0);
  });

  it('resolves for a missing path', async () => {
    await expect(fileSystem.removePath('cache/b')).resolves.toBeUndefined();
  });

  it('never removes the key-value storage', async () => {
    fs.seedFile('/Documents/mmkv/fieldtally', 'outbox');
    fs.seedFile(DESTINATION, 'old');

    await fileSystem.removePath('documents/');

    expect(fs.files.get('/Documents/mmkv/fieldtally')).toBe('outbox');
  });

  it('rejects a path with a parent segment', async () => {
    await expect(fileSystem.removePath('documents/../mmkv')).rejects.toThrow(
      '".." segment',
    );
  });
});

it('percent-encodes a URI', async () => {
  expect(await fileSystem.getUri('cache/50% #1?.pdf')).toBe(
    'file:///Caches/fieldtally/50%25%20%231%3F.pdf',
  );
});

it('moves an imported file from its percent-encoded URI', async () => {
  fs.seedFile('/tmp/my scan', 'scan');

  const file = await fileSystem.importFile('file:///tmp/my%20scan', {
    name: 'SCAN.PDF',
    mimeType: 'application/pdf',
  });

  expect(file).toEqual({
    path: expect.stringMatching(/^cache\/picked\/[\da-f-]{36}\.pdf$/),
    name: 'SCAN.PDF',
    mimeType: 'application/pdf',
    sizeBytes: 4,
  });
  expect(fs.files.has('/tmp/my scan')).toBe(false);
});

it('exports a durable file to the cache under its display name', async () => {
  fs.seedFile('/Documents/fieldtally/a.pdf', 'prices');

  const uri = await fileSystem.exportFile({
    path: 'documents/a.pdf',
    name: 'Prices 1/2.pdf',
  });

  expect(uri).toMatch(/^file:\/\/\/Caches\/.+\/Prices%201_2\.pdf$/);
  expect(fs.files.get(decodeURI(uri.replace('file://', '')))).toBe('prices');
});
