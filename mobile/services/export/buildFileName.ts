import sanitizeFileName from 'sanitize-filename';

import type { SharedFile } from '../../core/device/documents';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

// `%` and `#` are URI syntax. expo-file-system leaves square brackets unescaped, and Android's URI
// parser throws on them. A bidirectional control can disguise the extension.
const UNSAFE_CHARACTER_PATTERN = /[%#[\]\u202A-\u202E\u2066-\u2069]/g;

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Returns a name for a `format` file that is valid on every file system and is not hidden. */
export function buildFileName(baseName: string, format: SharedFile['format']): string {
  const singleLineName = baseName.replace(/\s+/g, ' ').replace(/^[. ]+/, '');
  const shortName = truncateText(singleLineName, MAX_BASE_NAME_LENGTH).trim();
  return sanitizeFileName(`${shortName.replace(UNSAFE_CHARACTER_PATTERN, '-')}.${format}`, {
    replacement: '-',
  });
}
