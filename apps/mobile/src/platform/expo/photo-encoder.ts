import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// An A4 page at 250 dots an inch. Bounding the area, not a side, keeps a long screenshot legible.
const MOST_PIXELS = 6_000_000;
const QUALITY = 0.8;

/** Draws a photo anew, which turns it upright and leaves its metadata behind. Returns its URI. */
export async function encodeAsJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, because a picker may report the size from before the rotation.
  let image = await context.renderAsync();
  try {
    const scale = Math.sqrt(MOST_PIXELS / (image.width * image.height));
    if (scale < 1) {
      const original = image;
      image = await context.resize({ width: Math.floor(image.width * scale) }).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
