import type { FilePath, FilePicker, LocalFile } from 'src/platform';

import { writeFile } from './fileSystem';

const MEDIA_TYPES = {
  photo: 'image/*',
  video: 'video/*',
  mixed: 'image/*,video/*',
};

function openFileDialog(accept: string): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickFile(accept: string): Promise<LocalFile | null> {
  const file = await openFileDialog(accept);
  if (!file) {
    return null;
  }
  const path: FilePath = `cache/picked/${crypto.randomUUID()}`;
  await writeFile(path, file);
  return {
    path,
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

export const filePicker: FilePicker = {
  pickDocument: extensions =>
    pickFile(extensions.map(extension => `.${extension}`).join(',')),
  pickFromLibrary: kind => pickFile(MEDIA_TYPES[kind]),
  captureWithCamera: kind => pickFile(MEDIA_TYPES[kind]),
};
