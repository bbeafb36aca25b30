export const SCHEDULING_REFUSALS = {}; // SEAM
