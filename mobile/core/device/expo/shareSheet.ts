import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../documents';

import { FILE_FORMATS } from './fileFormats';
import { deleteIfPresent } from './files';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const shareSheet: ShareSheet = {
  // The file stays, because the receiving app may read it after the share sheet has closed.
  shareFile: async ({ fileName, format, bytes }) => {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(bytes);
    await shareAsync(file.uri, { ...FILE_FORMATS[format], dialogTitle: fileName });
  },
  deleteSharedFiles: () => Promise.resolve(getExportDirectory()).then(deleteIfPresent),
};
