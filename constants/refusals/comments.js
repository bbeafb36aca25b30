export const COMMENTS_REFUSALS = {}; // SEAM
