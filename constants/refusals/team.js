export const TEAM_REFUSALS = {}; // SEAM
