import type { FilePath, FileSystem } from 'src/platform';

/** Cache Storage keeps the files across reloads. */
const cache = await caches.open('preview.files');

const objectUrls = new Map<string, string>();

function getCacheKey(path: FilePath): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${window.location.origin}/${encodedPath.replace(/\/$/, '')}`;
}

export async function readFile(path: FilePath): Promise<Blob> {
  const response = await cache.match(getCacheKey(path));
  if (!response) {
    throw new Error(`No file at path=${path}`);
  }
  return response.blob();
}

export async function writeFile(path: FilePath, content: Blob): Promise<void> {
  await cache.put(getCacheKey(path), new Response(content));
  objectUrls.delete(getCacheKey(path));
}

export const fileSystem: FileSystem = {
  async hasFile(path) {
    return (await cache.match(getCacheKey(path))) !== undefined;
  },
  async getUri(path) {
    const key = getCacheKey(path);
    const url =
      objectUrls.get(key) ?? URL.createObjectURL(await readFile(path));
    objectUrls.set(key, url);
    return url;
  },
  async copyFile(source, destination) {
    await writeFile(destination, await readFile(source));
  },
  async removePath(path) {
    const prefix = `${getCacheKey(path)}/`;
    for (const request of await cache.keys()) {
      if (`${request.url}/`.startsWith(prefix)) {
        await cache.delete(request);
        objectUrls.delete(request.url);
      }
    }
  },
};
