import type { LocalFile, ShareSheet } from 'src/platform';

import { fileSystem } from './fileSystem';

async function saveToDownloads(file: LocalFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = await fileSystem.getUri(file.path);
  anchor.download = file.name;
  anchor.click();
}

/** A shared file becomes a download; a shared link goes to the clipboard. */
export const shareSheet: ShareSheet = {
  shareFile: saveToDownloads,
  shareLink: ({ url }) => navigator.clipboard.writeText(url),
};

export async function openInSystemViewer(file: LocalFile): Promise<boolean> {
  await saveToDownloads(file);
  return true;
}
