import { createOffsetTimestamp, PALETTES, THUMBNAIL } from '@doorsill/domain';
import type { PhotoVariant, PickedPhoto } from '@doorsill/mobile/src/services/device/types';

function drawJpegDataUrl(
  width: number,
  height: number,
  drawContent: (context: CanvasRenderingContext2D) => void
): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2d canvas context');
  drawContent(context);
  return canvas.toDataURL('image/jpeg');
}

export async function encodeImageOnCanvas(uri: string, variant: PhotoVariant): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale =
    variant === 'full' ? 1 : THUMBNAIL.maxEdgePixels / Math.max(bitmap.width, bitmap.height);
  const [width, height] = [bitmap.width * scale, bitmap.height * scale];
  const dataUrl = drawJpegDataUrl(width, height, (context) =>
    context.drawImage(bitmap, 0, 0, width, height)
  );
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export function drawSamplePhoto(): PickedPhoto {
  const takenAt = createOffsetTimestamp(new Date());
  const uri = drawJpegDataUrl(1200, 900, (context) => {
    context.fillStyle = PALETTES.light.neutral;
    context.fillRect(0, 0, 1200, 900);
    context.fillStyle = PALETTES.light.surface;
    context.font = '120px sans-serif';
    context.textAlign = 'center';
    context.fillText('Sample photo', 600, 490);
  });
  return { uri, takenAt, timestampSource: 'camera' };
}
