/** Lets the app start with no signal. A phone has it installed already. */
export function keepAppOnDevice() {}
