import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { storedSize } from '#rules/photo';
import { pixelsOf } from './cropBox';

const QUALITY = 0.8;
const isSmaller = (one, other) => one.width < other.width || one.height < other.height;

/**
 * A picture cropped and brought within the size limit, as `{ uri, width, height }`. It is always drawn afresh,
 * which turns it upright and leaves its location and other metadata behind.
 */
export async function preparePhoto(source, box) {
  const context = ImageManipulator.manipulate(source);
  const held = new Set([context]);
  async function render() {
    const image = await context.renderAsync();
    held.add(image);
    return image;
  }
  try {
    const upright = await render();
    const crop = pixelsOf(box, upright);
    const size = storedSize(crop);
    if (isSmaller(crop, upright)) context.crop(crop);
    if (isSmaller(size, crop)) context.resize(size);
    const image = isSmaller(size, upright) ? await render() : upright;
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    return { uri, width, height };
  } finally {
    held.forEach((shared) => shared.release());
  }
}
