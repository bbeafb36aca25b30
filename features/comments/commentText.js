import { MENTION } from '#rules/comment';

// Characters that turn text around end an address, so that none can read as another.
const WEB = /\b(?:https?:\/\/|www\.)[a-z0-9][^\s<>"\u200e\u200f\u202a-\u202e\u2066-\u2069]*/gi;
const PHONE =
  /(?<![\w#+./-])(?:\+\d(?:[ .-]?\(?\d\)?){6,13}[ .-]?\d|(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[ .-]?)\d{3}[ .-]?\d{4}|0\d{1,4} ?\d{3,4} ?\d{3,4})(?![\w-])/g;
const REQUEST = /(?<![\w#&])#([1-9]\d{0,8})\b/g;

/** An address without the punctuation of the sentence around it. */
function bareAddress(found) {
  let end = found.length;
  const closing = found.includes('(') ? /[.,;:!?'’”\]]/ : /[.,;:!?'’”\])]/;
  while (closing.test(found[end - 1])) end -= 1;
  return found.slice(0, end);
}

function webPiece([found]) {
  const text = bareAddress(found);
  const href = /^www/i.test(text) ? `https://${text}` : text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return { text, href };
}

const FINDERS = [
  [MENTION, ([text, userId]) => ({ text, userId })],
  [WEB, webPiece],
  [PHONE, ([text]) => ({ text, href: `tel:${text.replace('(0)', '').replace(/[^\d+]/g, '')}` })],
  [REQUEST, ([text, number]) => ({ text, number })],
];

/** A comment in pieces, each with its `text` and perhaps a `userId`, an `href` or a request's `number`. */
export function piecesOf(text, [finder, ...rest] = FINDERS) {
  if (!text) return [];
  if (!finder) return [{ text }];
  const [pattern, pieceOf] = finder;
  const pieces = [];
  let from = 0;
  for (const match of text.matchAll(pattern)) {
    const piece = pieceOf(match);
    pieces.push(...piecesOf(text.slice(from, match.index), rest), piece);
    from = match.index + piece.text.length;
  }
  return [...pieces, ...piecesOf(text.slice(from), rest)];
}
