import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { createFakeBlobFileSystem } from './testing/fakeBlobFileSystem';

const REQUEST = {
  url: 'https://sales.example/files',
  headers: { Authorization: 'Bearer token-1' },
};
const FILE = {
  path: 'cache/picked/a.pdf',
  name: '12" pump.pdf',
  mimeType: 'application/pdf',
};
const UPLOAD_PATH = '/Caches/fieldtally/picked/a.pdf';
const DOWNLOAD_PATH = '/Caches/fieldtally/locker/b.pdf';

let fs;
let tasks;
let fileTransfer;

/** A task of blob-util that the test settles. `path` is set for a download. */
function createTask(path, method, url, headers, parts) {
  const controller = { request: { method, url, headers, parts } };
  const task = new Promise((resolve, reject) => {
    controller.fail = reject;
    controller.respond = (status, body) => {
      controller.receiveBytes(body);
      resolve({ info: () => ({ status }), text: () => body });
    };
  });
  controller.receiveBytes = content => path && fs.seedFile(path, content);
  controller.cancel = jest.fn(() => controller.fail(new Error('canceled')));
  tasks.push(controller);
  return Object.assign(task, {
    cancel: controller.cancel,
    [path ? 'progress' : 'uploadProgress']: listener => {
      controller.emitProgress = listener;
    },
  });
}

/** Resolves once the native task exists. `outcome` is the result or the error. */
async function startTransfer(direction, options = {}) {
  const request = { ...REQUEST, ...options };
  const transfer =
    direction === 'upload'
      ? fileTransfer.uploadFile({ file: FILE, ...request })
      : fileTransfer.downloadFile({
          destination: 'cache/locker/b.pdf',
          ...request,
        });
  const outcome = transfer.catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, task: tasks[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
  tasks = [];
  fs = createFakeBlobFileSystem();
  fs.seedFile(UPLOAD_PATH, 'upload');
  const blobUtil = {
    fs,
    wrap: path => `wrapped:${path}`,
    fetch: (...parameters) => createTask(null, ...parameters),
    config: ({ path }) => ({
      fetch: (...parameters) => createTask(path, ...parameters),
    }),
  };
  fileTransfer = createFileTransfer(blobUtil, createFileSystem(fs));
});

describe.each(['upload', 'download'])('%s', direction => {
  it('sends the request headers', async () => {
    const { task } = await startTransfer(direction);

    expect(task.request.headers.Authorization).toBe('Bearer token-1');
  });

  it('resolves an HTTP error with its status and body', async () => {
    const { outcome, task } = await startTransfer(direction);

    task.respond(401, '{"code":"unauthenticated"}');

    expect(await outcome).toMatchObject({
      status: 401,
      body: '{"code":"unauthenticated"}',
    });
  });

  it('rejects a connection failure with code=network', async () => {
    const { outcome, task } = await startTransfer(direction);

    task.fail(new Error('Connection reset'));

    expect((await outcome).code).toBe('network');
  });

  it('reports progress only when the total is known', async () => {
    const onProgress = jest.fn();
    const { task } = await startTransfer(direction, { onProgress });

    task.emitProgress(10, -1);
    task.emitProgress(25, 100);

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('cancels the native task on abort', async () => {
    const controller = new AbortController();
    const { signal } = controller;
    const { outcome, task } = await startTransfer(direction, { signal });

    controller.abort();

    expect((await outcome).code).toBe('cancelled');
    expect(task.cancel).toHaveBeenCalledTimes(1);
  });

  it('sends nothing when the signal is already aborted', async () => {
    const signal = AbortSignal.abort();

    const { outcome } = await startTransfer(direction, { signal });

    expect((await outcome).code).toBe('cancelled');
    expect(tasks).toEqual([]);
  });

  it('times out after 30 seconds without progress', async () => {
    const { outcome, task } = await startTransfer(direction);
    task.emitProgress(25, 100);

    jest.advanceTimersByTime(30_000);

    expect((await outcome).code).toBe('timeout');
  });

  it('does not time out while a slow transfer progresses', async () => {
    const { outcome, task } = await startTransfer(direction);

    for (const transferredBytes of [25, 50, 75]) {
      jest.advanceTimersByTime(29_000);
      task.emitProgress(transferredBytes, 100);
    }
    task.respond(200, 'content');

    expect((await outcome).status).toBe(200);
  });

  it('clears its timer on completion', async () => {
    const { outcome, task } = await startTransfer(direction);

    task.respond(200, 'content');
    await outcome;

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('upload', () => {
  it('posts the multipart field `file` with a header-safe name', async () => {
    const { task } = await startTransfer('upload');

    expect(task.request.parts).toEqual([
      {
        name: 'file',
        filename: '12_ pump.pdf',
        type: 'application/pdf',
        data: `wrapped:${UPLOAD_PATH}`,
      },
    ]);
  });

  it('rejects a missing file with code=file_missing', async () => {
    fs.files.clear();

    const { outcome } = await startTransfer('upload');

    expect((await outcome).code).toBe('file_missing');
  });
});

describe('download', () => {
  it('stores the body at the destination', async () => {
    const { outcome, task } = await startTransfer('download');

    task.respond(200, 'content');

    expect(await outcome).toEqual({ status: 200, body: '', sizeBytes: 7 });
    expect(fs.files.get(DOWNLOAD_PATH)).toBe('content');
  });

  it('leaves no file after an HTTP error', async () => {
    const { outcome, task } = await startTransfer('download');

    task.respond(404, '{"code":"not_found"}');
    await outcome;

    expect([...fs.files.keys()]).toEqual([UPLOAD_PATH]);
  });

  it('keeps only the previous copy after an interruption', async () => {
    fs.seedFile(DOWNLOAD_PATH, 'previous');
    const { outcome, task } = await startTransfer('download');

    task.receiveBytes('cont');
    task.fail(new Error('Download interrupted.'));
    await outcome;

    expect([...fs.files.values()]).toEqual(['upload', 'previous']);
  });
});
