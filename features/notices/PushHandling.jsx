// SEAM
export const PushHandling = () => null;
