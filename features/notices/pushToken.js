// SEAM
/** Takes this device's token from the person who is signing out. It never throws, and never waits long. */
export async function releasePushToken() {}
