import { pause } from '@/utils/pause';

/** Lets the screen draw and answer taps before the work goes on. */
export const nextTurn = () => pause(0);
