export const APPROVALS_REFUSALS = {}; // SEAM
