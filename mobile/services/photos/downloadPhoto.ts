import { DomainError, type PhotoFields } from '@bargemark/domain';

import { fetchPhoto } from '../../api/photos';
import { filterStoredPhotos, insertPhotoFile } from '../../core/database/photoFiles';
import type { SyncContext } from '../memberContext';

/**
 * Resolves once the file of `photo` is in the member's photo directory, without a request if it
 * already is. Rejects with a `NetworkError`, with `not_found` while the server lacks the file, and
 * with `invalid_photo` if the bytes are not the ones that the survey lists.
 */
export async function downloadPhoto(
  { database, device, http, memberId }: SyncContext,
  photo: PhotoFields,
): Promise<void> {
  const directory = device.photoStorage.openDirectory(memberId);
  const storedPhotos = await database.read((reader) => filterStoredPhotos(reader, [photo]));
  if (storedPhotos.length > 0 && (await directory.readPhoto(photo.sha256))) return;

  const bytes = await fetchPhoto(http, photo.id);
  const sha256 = await device.cryptography.calculateSha256(bytes);
  if (sha256 !== photo.sha256) {
    throw new DomainError(
      'invalid_photo',
      `photo ${photo.id} has sha256 ${sha256}, not ${photo.sha256}`,
    );
  }
  await directory.writePhoto(sha256, bytes);
  await database.write((transaction) => insertPhotoFile(transaction, sha256));
}
