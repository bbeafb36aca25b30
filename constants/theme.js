import palettes from './palette.json';

export { palettes };

/** Font size and line height for each step of the type scale. */
export const TYPE_SCALE = {
  caption: [12, 16],
  small: [14, 20],
  body: [16, 22],
  heading: [18, 24],
  title: [24, 30],
  display: [30, 36],
};

/** From this width the tabs become a rail, and from the next a full sidebar. */
export const RAIL_FROM = 768;
export const SIDEBAR_FROM = 1024;

export const MOTION_MS = 180;
export const FLOATING_SHADOW = '0 4px 16px rgba(10, 10, 15, 0.28)';
