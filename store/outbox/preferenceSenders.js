export const PREFERENCE_SENDERS = {}; // SEAM
