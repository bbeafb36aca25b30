/** A generous width for a letter of a block's bold title. */
const LETTER = 7.2;

/**
 * How many lines, up to `most`, a title may take in so much width. A word that is too long for any line makes its
 * line the last, where it ends in an ellipsis rather than breaking in two.
 */
export function titleLines(title, width, most) {
  const letters = Math.floor(width / LETTER);
  let line = 1;
  let used = -1;
  for (const { length } of title.split(' ')) {
    if (used >= 0 && used + 1 + length > letters) [line, used] = [line + 1, -1];
    if (line >= most || length > letters) return Math.min(line, most);
    used += 1 + length;
  }
  return most;
}
