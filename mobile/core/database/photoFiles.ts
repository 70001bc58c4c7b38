import type { PhotoFields } from '@bargemark/domain';

import type { SqlReader, Transaction } from './database';

/** Records that the file `sha256` is on the device. The file must be written first. */
export async function insertPhotoFile(transaction: Transaction, sha256: string): Promise<void> {
  await transaction.runStatement('INSERT OR IGNORE INTO photo_file VALUES (?)', [sha256]);
}

/** Returns the `photos` whose file is on the device. */
export async function filterStoredPhotos<T extends PhotoFields>(
  reader: SqlReader,
  photos: T[],
): Promise<T[]> {
  if (photos.length === 0) return [];
  const rows = await reader.selectRows<{ sha256: string }>(
    'SELECT sha256 FROM photo_file WHERE sha256 IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photos.map((photo) => photo.sha256))],
  );
  return photos.filter((photo) => rows.some((row) => row.sha256 === photo.sha256));
}

/** Deletes the rows of files that no survey or conflict copy lists, and returns their hashes. */
export async function deleteUnusedPhotoFiles(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.selectRows<{ sha256: string }>(`
    DELETE FROM photo_file WHERE sha256 NOT IN (
      SELECT value ->> 'sha256' FROM survey, json_each(record, '$.photos')
      UNION SELECT value ->> 'sha256' FROM held_survey, json_each(record, '$.photos')
      UNION SELECT value ->> 'sha256' FROM conflict_copy, json_each(record, '$.fields.photos')
    ) RETURNING sha256`);
  return rows.map((row) => row.sha256);
}

export async function deletePhotoFile(transaction: Transaction, sha256: string): Promise<void> {
  await transaction.runStatement('DELETE FROM photo_file WHERE sha256 = ?', [sha256]);
}
