import type { PhotoFields } from '@bargemark/domain';

import type { SyncContext } from '../../memberContext';
import { downloadPhoto } from '../../photos/downloadPhoto';

export interface ReportPhoto {
  takenAt: string;
  /** Null if the file is not on the device or cannot be decoded. */
  jpegBase64: string | null;
}

export const PHOTO_DOWNLOAD_TIMEOUT_MS = 8_000;

// About 250 dpi at half the page's width, and ten photos still fit in an e-mail.
const MAX_PHOTO_SIZE_PX = 900;

/** Resolves when every download has ended, or at the timeout. Late ones serve the next export. */
function downloadMissingPhotos(context: SyncContext, photos: PhotoFields[]): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimeout = context.device.clock.startTimer(resolve, PHOTO_DOWNLOAD_TIMEOUT_MS);
    void Promise.allSettled(photos.map((photo) => downloadPhoto(context, photo))).then(() => {
      cancelTimeout();
      resolve();
    });
  });
}

/** Returns one item for each of `photos`, whether or not its file could be had. */
export async function loadReportPhotos(
  context: SyncContext,
  photos: PhotoFields[],
): Promise<ReportPhoto[]> {
  await downloadMissingPhotos(context, photos);

  const directory = context.device.photoStorage.openDirectory(context.memberId);
  const reportPhotos: ReportPhoto[] = [];
  // One at a time, so that only one decoded image is in memory.
  for (const { sha256, takenAt } of photos) {
    const jpegBase64 = await directory
      .readResizedPhoto(sha256, MAX_PHOTO_SIZE_PX)
      .catch(() => null);
    reportPhotos.push({ takenAt, jpegBase64 });
  }
  return reportPhotos;
}
