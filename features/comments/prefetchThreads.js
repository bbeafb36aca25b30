// SEAM
/** Puts the recent activity of these requests in the cache, in a few calls, so that their threads open with no signal. */
export async function prefetchThreads(/* queryClient, projectId, requestIds */) {}
