const ROUNDS_PER_RUN = 5;

/** Clears the rows of deleted projects for a few seconds, and leaves the rest to the next run. */
export async function clearDeletedProjects(api) {
  let more = true;
  for (let round = 0; round < ROUNDS_PER_RUN && more; round += 1) more = await api.rpc('clear_deleted_projects');
  return { more };
}
