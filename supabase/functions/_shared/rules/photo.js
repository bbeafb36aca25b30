import { optionalText } from './text.js';

export const PHOTO_BUCKET = 'photos';
export const PHOTOS_PER_REQUEST = 10;
const LONGEST_EDGE = 2000;

export const captionSchema = optionalText(200);

/** The size at which a picture is stored: its own, or less to bring the long edge within the limit. */
export function storedSize({ width, height }) {
  const scale = Math.min(1, LONGEST_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
