import { splitFileName } from 'src/utils/files';

/** Reserved in a path, or unescaped by blob-util in a multipart header. */
const UNSAFE_CHARACTERS = /[/\\":\p{Cc}]/gu;

/** File systems allow 255 bytes; the remainder is for the extension. */
const MAX_STEM_BYTES = 240;

/** Returns the extension with its dot, or an empty string. */
export function getExtension(name: string): string {
  return name.slice(splitFileName(name).stem.length);
}

/** Converts a display name to a single valid path segment. */
export function sanitizeFileName(name: string): string {
  const extension = getExtension(name);
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(UNSAFE_CHARACTERS, '_')
    .replace(/^\.+/, '');
  return (truncateStem(stem) || 'file') + extension;
}

function truncateStem(stem: string): string {
  let byteCount = 0;
  return Array.from(stem)
    .filter(character => {
      // The upper bound of the UTF-8 length of a character outside ASCII is 4.
      byteCount += character < '\x80' ? 1 : 4;
      return byteCount <= MAX_STEM_BYTES;
    })
    .join('');
}
