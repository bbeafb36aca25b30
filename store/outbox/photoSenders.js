export const PHOTO_SENDERS = {}; // SEAM
