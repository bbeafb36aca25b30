import { folded } from '#rules/text';

// No heading, date or amount is longer, and the patterns that read them stay quick.
const LONGEST_READ = 120;

/** Text as it is compared: without case, accents, full-width forms or doubled spaces. */
export const plain = (text) => folded(text.slice(0, LONGEST_READ).normalize('NFKC')).replace(/\s+/g, ' ').trim();

/** Only its letters and digits, so that "E-mail:" and "email" are the same. */
export const keyOf = (text) => plain(text).replace(/[^a-z0-9]/g, '');

/** What people type in a cell to say that it is empty. */
export const isBlank = (cell) => !cell || /^([-–—]*|n\/?a|none)$/i.test(cell.text);

export const quoted = ({ text }) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

const WORDS = {
  type: {
    delivery: /\b(deliver(y|ies)?|deliv|del|truck|drop ?off)\b/,
    crane: /\b(cranes?|picks?(?![ -]?up)|lifts?)\b/,
    concrete: /\b(concrete|conc|pours?|placement)\b/,
  },
  role: {
    admin: /^(project |site )?admin(istrator)?\.?$/,
    member: /^(team )?(member|user)\.?$/,
  },
  kind: {
    crane: /\bcranes?\b/,
    hoist: /\b((buck ?)?hoists?|elevator)\b/,
    forklift: /\b(fork ?lifts?|tele ?handler|lull)\b/,
    pump: /\bpumps?\b/,
    other: /^other\.?$/,
  },
};

/** The type, role or equipment kind that the text names, or undefined when it names none or several. */
export function choiceIn(text, field) {
  const typed = plain(text).replaceAll('_', ' ');
  const named = Object.keys(WORDS[field]).filter((choice) => WORDS[field][choice].test(typed));
  return named.length === 1 ? named[0] : undefined;
}
