import { createPhone } from 'dev/testing/createPhone';

import { createFileCaches, eraseFileCaches } from './fileCache';

const MEGABYTE = 1024 * 1024;

function buildFile(cacheKey) {
  const url = `/files/${cacheKey}`;
  return { url, name: 'demo.MP4', mimeType: 'video/mp4', cacheKey };
}

/** Every download reports `sizeBytes`, so limits need no large buffer. */
async function createCache(sizeBytes = 200 * MEGABYTE) {
  const { device } = await createPhone();
  const downloadFile = jest.fn(async ({ destination }) => {
    device.files.contents.set(destination, new Blob());
    return { sizeBytes };
  });
  const openCaches = () => createFileCaches(device.platform, { downloadFile });
  const listPaths = () => [...device.files.contents.keys()].sort();
  return { ...openCaches(), device, downloadFile, openCaches, listPaths };
}

it('serves a file from the cache after a restart', async () => {
  const { downloads, downloadFile, openCaches } = await createCache();
  await downloads.loadFile(buildFile('a'));

  await openCaches().downloads.loadFile(buildFile('a'));

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('downloads a file without a cache key every time', async () => {
  const { downloads, downloadFile } = await createCache();

  await downloads.loadFile(buildFile(undefined));
  await downloads.loadFile(buildFile(undefined));

  expect(downloadFile).toHaveBeenCalledTimes(2);
});

it('downloads a file again after the system purged it', async () => {
  const { device, downloads, listPaths } = await createCache();
  await downloads.loadFile(buildFile('a'));
  device.files.contents.clear();

  await downloads.loadFile(buildFile('a'));

  expect(listPaths()).toEqual(['cache/files/downloads/a.mp4']);
});

it('evicts the least recently used file beyond 500 MB', async () => {
  const { downloads, listPaths } = await createCache();

  for (const cacheKey of ['a', 'b', 'a', 'c']) {
    await downloads.loadFile(buildFile(cacheKey));
  }

  expect(listPaths()).toEqual([
    'cache/files/downloads/a.mp4',
    'cache/files/downloads/c.mp4',
  ]);
});

it('evicts no opened file for a thumbnail', async () => {
  const { downloads, thumbnails, listPaths } = await createCache();
  await downloads.loadFile(buildFile('a'));

  for (const cacheKey of ['b', 'c', 'd']) {
    await thumbnails.loadFile(buildFile(cacheKey));
  }

  expect(listPaths()).toContain('cache/files/downloads/a.mp4');
});

it('keeps neither file nor index of a download that ends after sign-out', async () => {
  const { device, downloads, listPaths } = await createCache();
  const download = downloads.loadFile(buildFile('a'));

  downloads.closeCache();
  eraseFileCaches(device.platform);

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  expect(listPaths()).toEqual([]);
  expect(device.platform.storage.getItem('fileCache.downloads')).toBeNull();
});
