import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../documents';

import { FILE_FORMATS } from './fileFormats';

// Android's file providers label a CSV file with any of these.
const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

export const documentPicker: DocumentPicker = {
  pickSpreadsheet: async () => {
    const { assets } = await getDocumentAsync({
      type: [...CSV_MIME_TYPES, FILE_FORMATS.xlsx.mimeType],
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    // A provider may omit the asset's size, but the copy always has one.
    const file = new File(asset.uri);
    return { fileName: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
