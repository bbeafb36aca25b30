import fc from 'fast-check';
import { storedSize } from '#rules/photo';
import { WHOLE, middleSquare, pixelsOf, withBoxMoved, withCornerMoved } from './cropBox';

test('a picture is stored with a long edge of 2,000 at most, and is never enlarged', () => {
  expect(storedSize({ width: 4032, height: 3024 })).toEqual({ width: 2000, height: 1500 });
  expect(storedSize({ width: 3024, height: 4032 })).toEqual({ width: 1500, height: 2000 });
  expect(storedSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
  expect(storedSize({ width: 9000, height: 1 })).toEqual({ width: 2000, height: 1 });
});

test('a square crop is the middle of the picture', () => {
  const picture = { width: 800, height: 600 };
  expect(pixelsOf(middleSquare(picture), picture)).toEqual({ originX: 100, originY: 0, width: 600, height: 600 });
});

test('however it is dragged, a crop holds some of the picture and nothing outside it', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const corner = fc.option(fc.tuple(fc.constantFrom('top', 'bottom'), fc.constantFrom('left', 'right')));
  const edge = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(fc.array(fc.tuple(corner, distance, distance)), edge, edge, (drags, width, height) => {
      const dragged = (box, [sides, ...by]) => (sides ? withCornerMoved(box, sides, ...by) : withBoxMoved(box, ...by));
      const crop = pixelsOf(drags.reduce(dragged, WHOLE), { width, height });
      expect(Math.min(crop.originX, crop.originY, crop.width - 1, crop.height - 1)).toBeGreaterThanOrEqual(0);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
    }),
  );
});
