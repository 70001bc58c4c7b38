import type { PhotoPicker, PhotoPickerResult } from '@bargemark/mobile/core/device/photos';

const WIDTH_PX = 800;
const HEIGHT_PX = 600;
const DECIMETRE_PX = 100;
const HULL_COLORS = ['#23303d', '#6b2b23', '#27402f', '#1d3557'];
const GALLERY_PHOTO_COUNT = 3;

function drawDraftScale(context: OffscreenCanvasRenderingContext2D): void {
  context.fillStyle = '#f2f0e8';
  context.font = 'bold 72px sans-serif';
  for (let index = 0; index < HEIGHT_PX / DECIMETRE_PX; index += 1) {
    const baselineY = (index + 1) * DECIMETRE_PX - 20;
    context.fillRect(290, baselineY - 50, 60, 50);
    context.fillText(String(36 - index), 380, baselineY);
  }
}

function drawWater(context: OffscreenCanvasRenderingContext2D, waterlineY: number): void {
  context.fillStyle = '#4f7f8ae6';
  context.moveTo(0, HEIGHT_PX);
  for (let x = 0; x <= WIDTH_PX; x += 10) {
    context.lineTo(x, waterlineY + 8 * Math.sin(x / 45 + waterlineY));
  }
  context.lineTo(WIDTH_PX, HEIGHT_PX);
  context.fill();
}

/** Draws a hull's draft marks. The random waterline gives each photo its own hash. */
async function drawPhoto(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.fillStyle = HULL_COLORS[Math.floor(Math.random() * HULL_COLORS.length)] ?? 'black';
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  drawDraftScale(context);
  drawWater(context, HEIGHT_PX * (0.6 + 0.2 * Math.random()));

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return new Uint8Array(await blob.arrayBuffer());
}

async function drawPhotos(photoCount: number): Promise<PhotoPickerResult> {
  return {
    status: 'picked',
    images: await Promise.all(Array.from({ length: photoCount }, drawPhoto)),
  };
}

export const drawnPhotoPicker: PhotoPicker = {
  takePhoto: () => drawPhotos(1),
  pickPhotos: (maxCount) => drawPhotos(Math.min(maxCount, GALLERY_PHOTO_COUNT)),
  recoverPendingPhotos: () => Promise.resolve([]),
};
