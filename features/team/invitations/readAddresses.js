import { isEmail } from '#rules/text';

// A name in quotes may hold any separator, so it goes first: "Keller, Sam" <sam@apex.com>.
const QUOTED_NAME = /"[^"\n]{0,200}"(?= ?<)/g;
const BRACKETED = /[<([]([^<>()[\]@]*@[^<>()[\]]*)[>)\]]/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

const tidied = (entry) =>
  entry
    .trim()
    .toLowerCase()
    .replace(/^["'“‘]|["'”’.]$/g, '')
    .replace(/^mailto:/, '');

function entriesOfCell(cell) {
  const bracketed = [...cell.matchAll(BRACKETED)].map(([, inside]) => inside);
  const words = cell.replace(BRACKETED, ' ').split(/\s+/).filter(Boolean);
  const bare = words.filter((word) => word.includes('@'));
  // "sam keller@apex.com" stays whole, as a mistake: keller@apex.com may be somebody else.
  return bracketed.length > 0 || bare.length === words.length ? [...bracketed, ...bare] : [cell];
}

function entriesOfList(list) {
  const cells = list.split(',');
  const isSurnameFirst = cells.length === 2 && !/@|\.\w\w/.test(cells[0]) && /^[^@<]+</.test(cells[1].trim());
  return (isSurnameFirst ? [list] : cells).flatMap(entriesOfCell);
}

function entriesOfLine(line) {
  // In a sheet's row, the cells beside the address are names and the like.
  const cells = line.split('\t').filter((cell) => cell.includes('@'));
  return (cells.length > 0 ? cells : [line]).flatMap((cell) => cell.split(';')).flatMap(entriesOfList);
}

/** Reads text pasted from a mail program or a sheet into its `addresses` and its `mistakes`, each of them once. */
export function readAddresses(text) {
  const addresses = new Set();
  const mistakes = new Set();
  const lines = text
    .replace(INVISIBLE, '')
    .replace(QUOTED_NAME, '')
    .split(/[\r\n]+/);
  for (const entry of lines.flatMap(entriesOfLine)) {
    if (isEmail(tidied(entry))) addresses.add(tidied(entry));
    else mistakes.add(entry.trim().replace(/\s+/g, ' '));
  }
  return { addresses: [...addresses], mistakes: [...mistakes] };
}
