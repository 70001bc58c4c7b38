import type { Clock } from '../../../core/device/system';
import type { ReportSignature } from '../report/reportTypes';

/** The part of a mounted react-native-svg element that makes a PNG. */
export interface SignatureView {
  toDataURL: (callback: (pngBase64?: string) => void) => void;
}

/** The key is a signature's id. */
export type SignatureViews = Map<string, SignatureView | null>;

export interface RasterizedSignature extends ReportSignature {
  pngBase64: string;
}

export const RASTERIZE_TIMEOUT_MS = 5_000;

function rasterizeView(clock: Clock, view: SignatureView): Promise<string> {
  return new Promise((resolve, reject) => {
    // Android never calls back for a view that it has not drawn, nor iOS for one that is gone.
    const cancelTimeout = clock.startTimer(
      () => reject(new Error(`toDataURL did not call back within ${RASTERIZE_TIMEOUT_MS} ms`)),
      RASTERIZE_TIMEOUT_MS,
    );
    // No size is passed: Android would scale the drawing to it, but iOS would crop or pad it.
    view.toDataURL((pngBase64) => {
      cancelTimeout();
      if (pngBase64) resolve(pngBase64);
      else reject(new Error('toDataURL called back without an image'));
    });
  });
}

/** Rejects unless each of `signatures` gets its image, because a workbook cannot embed SVG. */
export function rasterizeSignatures(
  clock: Clock,
  signatures: ReportSignature[],
  views: SignatureViews,
): Promise<RasterizedSignature[]> {
  return Promise.all(
    signatures.map(async (signature) => {
      const view = views.get(signature.id);
      if (!view) throw new Error(`signature ${signature.id} has no mounted view`);
      return { ...signature, pngBase64: await rasterizeView(clock, view) };
    }),
  );
}
