import { IconCircle, type IconName } from 'src/components/common';
import type { Tone } from 'src/theme';
import { type FileFormat, getFileFormat } from 'src/utils/files';

interface FileAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<FileFormat, FileAppearance> = {
  pdf: { icon: 'file-pdf-box', tone: 'danger' },
  document: { icon: 'file-word-outline', tone: 'info' },
  presentation: { icon: 'presentation', tone: 'warning' },
  spreadsheet: { icon: 'table', tone: 'brand' },
  video: { icon: 'play', tone: 'violet' },
  image: { icon: 'image-outline', tone: 'info' },
};

export function getFileAppearance(fileName: string): FileAppearance {
  return APPEARANCES[getFileFormat(fileName)];
}

export function FileIcon({ fileName }: { fileName: string }) {
  return <IconCircle {...getFileAppearance(fileName)} />;
}
