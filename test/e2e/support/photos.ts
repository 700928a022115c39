import type { Page } from '@playwright/test';

/** An Exif segment: "turn a quarter clockwise", and a GPS latitude of 55° 45′ north. */
const EXIF = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0002 00010002000000024e000000 000200050000000300000044 00000000',
    '0000003700000001 0000002d00000001 0000000000000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

const bytesOf = (dataUrl: string) => Buffer.from(dataUrl.split(',')[1]!, 'base64');

/** A page with a dark heading, 300 by 400, saved as a camera does: on its side, with tags. */
export async function cameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 300 });
    const pen = canvas.getContext('2d')!;
    pen.fillRect(0, 0, 100, 300);
    pen.fillStyle = 'white';
    pen.fillRect(100, 0, 300, 300);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = bytesOf(dataUrl);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF, jpeg.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

export function inspectPhoto(page: Page, jpeg: Buffer) {
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const pen = new OffscreenCanvas(width, height).getContext('2d')!;
      pen.drawImage(image, 0, 0);
      const isDarkOnTop = pen.getImageData(width / 2, 10, 1, 1).data[0] < 50;
      return { width, height, isDarkOnTop };
    },
    [...jpeg],
  );
}

/** A speckled fan with an oval in it, which passes for a kidney scan in a picture of a screen. */
export async function scanPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
    const pen = canvas.getContext('2d')!;
    pen.fillRect(0, 0, 800, 600);
    for (let speck = 0; speck < 30_000; speck++) {
      const [angle, depth] = [(Math.sin(speck ** 2) * 1e4) % 0.7, 60 + speck / 60];
      const [x, y] = [400 + depth * Math.sin(angle), depth * Math.cos(angle)];
      const fromMiddle = Math.hypot((x - 400) / 180, (y - 340) / 95);
      pen.fillStyle = fromMiddle > 0.5 && fromMiddle < 1 ? '#fff1' : '#fff3';
      pen.fillRect(x, y, 8, 3);
    }
    return canvas.toDataURL('image/jpeg');
  });
  return { name: 'scan.jpg', mimeType: 'image/jpeg', buffer: bytesOf(dataUrl) };
}
