export const BILLING_REFUSALS = {}; // SEAM
