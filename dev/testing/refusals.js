/** The key that a call was refused with, or 'done'. */
export const outcomeOf = (call) =>
  call.then(
    () => 'done',
    (error) => error.key ?? Promise.reject(error),
  );

/** How many of the calls ended each way, such as `{ done: 1, stale: 9 }`. */
export async function tally(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf))) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
