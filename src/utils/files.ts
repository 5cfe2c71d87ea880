import { formatNumber } from './text';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
const MAX_UPLOAD_BYTES = 100 * MEGABYTE;

const FORMATS_BY_EXTENSION = {
  pdf: 'pdf',
  doc: 'document',
  docx: 'document',
  ppt: 'presentation',
  pptx: 'presentation',
  xls: 'spreadsheet',
  xlsx: 'spreadsheet',
  csv: 'spreadsheet',
  mp4: 'video',
  mov: 'video',
  jpg: 'image',
  jpeg: 'image',
  png: 'image',
} as const;

type Extension = keyof typeof FORMATS_BY_EXTENSION;
export type FileFormat = (typeof FORMATS_BY_EXTENSION)[Extension];

export const UPLOAD_EXTENSIONS = Object.keys(FORMATS_BY_EXTENSION);

/** The extension is lowercase and has no dot; it is empty if there is none. */
export function splitFileName(name: string): {
  stem: string;
  extension: string;
} {
  const [, stem = name, extension = ''] =
    /^(.*)\.([a-z0-9]{1,10})$/is.exec(name) ?? [];
  return { stem, extension: extension.toLowerCase() };
}

function isUploadExtension(extension: string): extension is Extension {
  return UPLOAD_EXTENSIONS.includes(extension);
}

export function getFileFormat(name: string): FileFormat {
  const { extension } = splitFileName(name);
  return isUploadExtension(extension)
    ? FORMATS_BY_EXTENSION[extension]
    : 'document';
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1000 * KILOBYTE) {
    return `${formatNumber(Math.max(Math.round(sizeBytes / KILOBYTE), 1))} KB`;
  }
  return `${formatNumber(Math.round((sizeBytes / MEGABYTE) * 10) / 10)} MB`;
}

/** Returns the reason, for the user, why the server would refuse `file`. */
export function getUploadRefusal(file: {
  name: string;
  sizeBytes: number;
}): string | null {
  if (!isUploadExtension(splitFileName(file.name).extension)) {
    return "This type of file can't be uploaded. Choose a PDF, Word, PowerPoint, Excel, CSV, JPG, PNG, MP4 or MOV file.";
  }
  if (file.sizeBytes === 0) {
    return 'This file is empty. Choose another one.';
  }
  if (file.sizeBytes > MAX_UPLOAD_BYTES) {
    return `This file is over the ${formatFileSize(
      MAX_UPLOAD_BYTES,
    )} limit. Choose a smaller one.`;
  }
  return null;
}
