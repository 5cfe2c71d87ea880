import { randomUUID } from 'node:crypto';

import {
  TransferError,
  type FilePath,
  type FilePicker,
  type FilePickerError,
  type FileSystem,
  type FileTransfer,
  type LocalFile,
  type TransferRequest,
} from 'src/platform';

interface Selection {
  name: string;
  mimeType: string;
  /** Defaults to the size of the content, so limits need no large buffer. */
  sizeBytes?: number;
}

const SELECTED_CONTENT = 'file content';

async function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  body?: FormData,
): Promise<{ status: number; content: Blob }> {
  try {
    onProgress?.(0.5);
    const method = body ? 'POST' : 'GET';
    const response = await fetch(url, { method, headers, body, signal });
    return { status: response.status, content: await response.blob() };
  } catch {
    throw new TransferError(signal?.aborted ? 'cancelled' : 'network');
  }
}

/** An in-memory file system, with pickers and real HTTP transfers over it. */
export class FakeFiles {
  readonly contents = new Map<string, Blob>();

  /** What every picker returns. `null` means that the user cancels. */
  selection: Selection | FilePickerError | null = null;

  readonly picker: FilePicker = {
    pickDocument: () => this.pickFile(),
    pickFromLibrary: () => this.pickFile(),
    captureWithCamera: () => this.pickFile(),
  };

  readonly system: FileSystem = {
    hasFile: async path => this.contents.has(path),
    getUri: async path => `file:///${path}`,
    copyFile: async (source, destination) => {
      this.contents.set(destination, this.readFile(source));
    },
    removePath: async path => {
      const prefix = path.replace(/\/?$/, '/');
      for (const storedPath of this.contents.keys()) {
        if (`${storedPath}/`.startsWith(prefix)) {
          this.contents.delete(storedPath);
        }
      }
    },
  };

  readonly transfer: FileTransfer = {
    uploadFile: async ({ file, ...request }) => {
      const formData = new FormData();
      formData.append('file', this.readFile(file.path), file.name);
      const { status, content } = await sendRequest(request, formData);
      return { status, body: await content.text() };
    },
    downloadFile: async ({ destination, ...request }) => {
      const { status, content } = await sendRequest(request);
      if (status >= 300) {
        return { status, body: await content.text(), sizeBytes: 0 };
      }
      this.contents.set(destination, content);
      return { status, body: '', sizeBytes: content.size };
    },
  };

  private readFile(path: FilePath): Blob {
    const content = this.contents.get(path);
    if (!content) {
      throw new TransferError('file_missing');
    }
    return content;
  }

  private async pickFile(): Promise<LocalFile | null> {
    if (this.selection instanceof Error) {
      throw this.selection;
    }
    if (!this.selection) {
      return null;
    }
    const path: FilePath = `cache/picked/${randomUUID()}`;
    const content = new Blob([SELECTED_CONTENT], {
      type: this.selection.mimeType,
    });
    this.contents.set(path, content);
    return { path, sizeBytes: content.size, ...this.selection };
  }
}
