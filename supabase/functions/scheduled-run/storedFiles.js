// SEAM
export async function sweepStoredFiles(/* api */) {}
