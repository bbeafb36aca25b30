export const TRANSFER_REFUSALS = {}; // SEAM
