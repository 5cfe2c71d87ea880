import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/**
 * Location of a file in the app's own storage. The system may purge `cache/`;
 * `documents/` is durable. Paths are relative, so they survive an app update.
 */
export type FilePath = `${'cache' | 'documents'}/${string}`;

export interface LocalFile {
  path: FilePath;
  /** Display name with extension. Never used as a path. */
  name: string;
  mimeType: string;
  sizeBytes: number;
}

type MediaKind = 'photo' | 'video';

/**
 * Each method copies the selection into `cache/picked/` and resolves to `null`
 * when the user cancels. Failures reject with `FilePickerError`.
 */
export interface FilePicker {
  /** `extensions` are lowercase, without a dot. Providers may ignore them. */
  pickDocument(extensions: readonly string[]): Promise<LocalFile | null>;
  pickFromLibrary(kind: MediaKind | 'mixed'): Promise<LocalFile | null>;
  captureWithCamera(kind: MediaKind): Promise<LocalFile | null>;
}

export class FilePickerError extends Error {
  constructor(
    readonly code: 'permission_denied' | 'camera_unavailable' | 'unreadable',
  ) {
    super(`File selection failed with code=${code}`);
  }
}

export interface FileSystem {
  hasFile(path: FilePath): Promise<boolean>;
  /** Returns a URI that `Image` and the viewers can load. */
  getUri(path: FilePath): Promise<string>;
  /** Creates the parent directories of `destination` and replaces it. */
  copyFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: FilePath): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?(fraction: number): void;
}

export interface TransferResponse {
  status: number;
  /** Response text. Empty after a successful download. */
  body: string;
}

/**
 * Any HTTP response resolves, whatever its status. Everything else rejects with
 * `TransferError`. A download that is not a 2xx leaves no file behind.
 */
export interface FileTransfer {
  /** Posts `file` as the multipart field `file`. */
  uploadFile(
    request: TransferRequest & { file: LocalFile },
  ): Promise<TransferResponse>;
  downloadFile(
    request: TransferRequest & { destination: FilePath },
  ): Promise<TransferResponse & { sizeBytes: number }>;
}

export class TransferError extends Error {
  constructor(
    readonly code: 'cancelled' | 'timeout' | 'network' | 'file_missing',
  ) {
    super(`File transfer failed with code=${code}`);
  }
}

/** Dismissing the sheet resolves like a completed share. */
export interface ShareSheet {
  /** The recipient sees the file under `file.name`. */
  shareFile(file: LocalFile): Promise<void>;
  shareLink(link: { url: string; title: string }): Promise<void>;
}

export interface FileViewProps {
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onError(): void;
}

export interface FileViewers {
  PdfView: ComponentType<FileViewProps>;
  VideoView: ComponentType<FileViewProps>;
  /** Resolves to `false` when no installed app opens the file's type. */
  openInSystemViewer(file: LocalFile): Promise<boolean>;
}
