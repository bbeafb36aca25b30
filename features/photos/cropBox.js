// A crop is a box of `left`, `top`, `right` and `bottom`, each a share of the picture from 0 to 1.
export const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 };

const SMALLEST = 0.15;
const between = (low, value, high) => Math.max(low, Math.min(value, high));

/** Drags the corner where two sides meet, such as ['top', 'left']. */
export function withCornerMoved(box, sides, across, down) {
  const moved = {
    left: between(0, box.left + across, box.right - SMALLEST),
    right: between(box.left + SMALLEST, box.right + across, 1),
    top: between(0, box.top + down, box.bottom - SMALLEST),
    bottom: between(box.top + SMALLEST, box.bottom + down, 1),
  };
  return { ...box, ...Object.fromEntries(sides.map((side) => [side, moved[side]])) };
}

export function withBoxMoved({ left, top, right, bottom }, across, down) {
  const [x, y] = [between(-left, across, 1 - right), between(-top, down, 1 - bottom)];
  return { left: left + x, right: right + x, top: top + y, bottom: bottom + y };
}

export function middleSquare({ width, height }) {
  const side = Math.min(width, height);
  const [left, top] = [(1 - side / width) / 2, (1 - side / height) / 2];
  return { left, top, right: 1 - left, bottom: 1 - top };
}

/** The box in whole pixels, at least one each way, inside the picture. */
export function pixelsOf(box, { width, height }) {
  const originX = Math.min(Math.round(box.left * width), width - 1);
  const originY = Math.min(Math.round(box.top * height), height - 1);
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(box.right * width) - originX),
    height: Math.max(1, Math.round(box.bottom * height) - originY),
  };
}

/** The largest size of the picture's shape that fits the room. */
export function fitted(picture, room) {
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}
