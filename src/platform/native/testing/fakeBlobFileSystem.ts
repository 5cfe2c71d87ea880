/**
 * In-memory `fs` of react-native-blob-util. Where iOS and Android differ, it
 * rejects whatever one of them rejects.
 */
export function createFakeBlobFileSystem() {
  const files = new Map<string, string>();
  const directories = new Set<string>();

  function hasPath(path: string): boolean {
    return files.has(path) || directories.has(path.replace(/\/$/, ''));
  }

  function readFile(path: string): string {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`No file at path=${path}`);
    }
    return content;
  }

  function createFile(path: string, content: string): void {
    if (hasPath(path) || !hasPath(getParentPath(path))) {
      throw new Error(`Existing file or missing parent at path=${path}`);
    }
    files.set(path, content);
  }

  function createDirectories(path: string): void {
    for (let parent = path; parent !== ''; parent = getParentPath(parent)) {
      directories.add(parent);
    }
  }

  return {
    /** Content by absolute path, for assertions. */
    files,
    seedFile(path: string, content: string): void {
      createDirectories(getParentPath(path));
      files.set(path, content);
    },

    dirs: { CacheDir: '/Caches', DocumentDir: '/Documents' },
    exists: async (path: string) => hasPath(path),
    readFile: async (path: string) => readFile(path),
    stat: async (path: string) => ({ size: readFile(path).length }),
    async mkdir(path: string): Promise<void> {
      if (hasPath(path)) {
        throw Object.assign(new Error(`path=${path}`), { code: 'EEXIST' });
      }
      createDirectories(path);
    },
    async cp(source: string, destination: string): Promise<void> {
      createFile(destination, readFile(source));
    },
    async mv(source: string, destination: string): Promise<void> {
      createFile(destination, readFile(source));
      files.delete(source);
    },
    async unlink(path: string): Promise<void> {
      if (!hasPath(path)) {
        throw new Error(`Failed to delete path=${path}`);
      }
      const prefix = path.replace(/\/?$/, '/');
      for (const candidate of [...files.keys(), ...directories]) {
        if (`${candidate}/`.startsWith(prefix)) {
          files.delete(candidate);
          directories.delete(candidate);
        }
      }
    },
  };
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
