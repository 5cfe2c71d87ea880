import type { FS } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { FilePath, FileSystem, LocalFile } from 'src/platform';

import { getErrorCode } from './errorCode';
import { getExtension, sanitizeFileName } from './fileName';

/** Adds the operations that the other native adapters need. */
export interface NativeFileSystem extends FileSystem {
  getAbsolutePath(path: FilePath): string;
  getSizeBytes(path: FilePath): Promise<number>;
  /** Creates the parent directories of `destination` and replaces it. */
  moveFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Creates an unused path for `callback`, and removes it afterwards. */
  runWithTemporaryPath<Result>(
    callback: (path: FilePath) => Promise<Result>,
  ): Promise<Result>;
  /** Moves a picker's temporary `file://` URI into `cache/picked/`. */
  importFile(
    uri: string,
    metadata: Pick<LocalFile, 'name' | 'mimeType'>,
  ): Promise<LocalFile>;
  /** Returns the URI of a cached copy whose last segment is `file.name`. */
  exportFile(file: LocalFile): Promise<string>;
}

function getExportDirectory(path: FilePath): FilePath {
  return `cache/exported/${path}`;
}

export function createFileSystem(fs: FS): NativeFileSystem {
  function getAbsolutePath(path: FilePath): string {
    if (path.split('/').includes('..')) {
      throw new Error(`path must not contain a ".." segment, got path=${path}`);
    }
    const baseDirectory = path.startsWith('cache/')
      ? fs.dirs.CacheDir
      : fs.dirs.DocumentDir;
    // The subdirectory separates the app's files from those of its libraries.
    return `${baseDirectory}/fieldtally${path.slice(path.indexOf('/'))}`;
  }

  async function createParentDirectory(path: FilePath): Promise<void> {
    try {
      await fs.mkdir(getAbsolutePath(path).replace(/\/[^/]*$/, ''));
    } catch (error) {
      if (getErrorCode(error) !== 'EEXIST') {
        throw error;
      }
    }
  }

  function hasFile(path: FilePath): Promise<boolean> {
    return fs.exists(getAbsolutePath(path));
  }

  async function getSizeBytes(path: FilePath): Promise<number> {
    const { size } = await fs.stat(getAbsolutePath(path));
    return size;
  }

  async function getUri(path: FilePath): Promise<string> {
    const segments = getAbsolutePath(path).split('/');
    return `file://${segments.map(encodeURIComponent).join('/')}`;
  }

  async function removePath(path: FilePath): Promise<void> {
    // On Android, `unlink` rejects a missing path.
    if (await hasFile(path)) {
      await fs.unlink(getAbsolutePath(path));
    }
  }

  async function moveFile(
    source: FilePath,
    destination: FilePath,
  ): Promise<void> {
    await createParentDirectory(destination);
    // On iOS, `mv` rejects an existing destination.
    await removePath(destination);
    await fs.mv(getAbsolutePath(source), getAbsolutePath(destination));
  }

  async function runWithTemporaryPath<Result>(
    callback: (path: FilePath) => Promise<Result>,
  ): Promise<Result> {
    const path: FilePath = `cache/temporary/${createUuid()}`;
    await createParentDirectory(path);
    try {
      return await callback(path);
    } finally {
      await removePath(path);
    }
  }

  /** A failed copy leaves `destination` as it was. */
  function copyFile(source: FilePath, destination: FilePath): Promise<void> {
    return runWithTemporaryPath(async temporaryPath => {
      await fs.cp(getAbsolutePath(source), getAbsolutePath(temporaryPath));
      await moveFile(temporaryPath, destination);
    });
  }

  async function importFile(
    uri: string,
    metadata: Pick<LocalFile, 'name' | 'mimeType'>,
  ): Promise<LocalFile> {
    // The iOS viewers detect the type from the extension.
    const extension = getExtension(metadata.name).toLowerCase();
    const path: FilePath = `cache/picked/${createUuid()}${extension}`;
    const sourcePath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
    await createParentDirectory(path);
    await fs.mv(sourcePath, getAbsolutePath(path));
    return { ...metadata, path, sizeBytes: await getSizeBytes(path) };
  }

  async function exportFile(file: LocalFile): Promise<string> {
    // Android's share provider exposes the cache directory only.
    const name = sanitizeFileName(file.name);
    const path: FilePath = `${getExportDirectory(file.path)}/${name}`;
    await copyFile(file.path, path);
    return getUri(path);
  }

  return {
    hasFile,
    getUri,
    copyFile,
    async removePath(path) {
      await removePath(path);
      await removePath(getExportDirectory(path));
    },
    getAbsolutePath,
    getSizeBytes,
    moveFile,
    runWithTemporaryPath,
    importFile,
    exportFile,
  };
}
