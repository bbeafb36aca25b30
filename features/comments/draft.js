import { LONGEST_COMMENT, MENTION, mentionOf } from '#rules/comment';
import { lengthOf } from '#rules/text';

/**
 * A comment as it is typed.
 * @typedef {object} Draft
 * @property {string} text With each mention as "@Name".
 * @property {{ id: string, name: string }[]} people Who those names stand for.
 * @property {{ id: string, author_id: string, body: string }} [quote] The comment that it answers.
 */
export const EMPTY_DRAFT = { text: '', people: [] };

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** What is sent: the text, with each mention by id. */
export function bodyOf({ text, people }) {
  if (people.length === 0) return text;
  const names = people.map(({ name }) => name).sort((a, b) => b.length - a.length);
  const anyName = new RegExp(`@(${names.map(escaped).join('|')})(?![\\w\\u00c0-\\u024f])`, 'g');
  return text.replace(anyName, (_, name) => mentionOf(people.find((person) => person.name === name).id));
}

/** How many more characters fit. Below zero, how many are too many. */
export const roomIn = (draft) => LONGEST_COMMENT - lengthOf(bodyOf(draft).trim());

/** Adds a member to a draft's people. A namesake of one who is there gets a name of their own. */
function withPerson(people, { user_id: id, display_name: name, company }) {
  if (people.some((person) => person.id === id)) return people;
  const choices = [name, company && `${name} (${company})`, `${name} (${people.length + 1})`];
  return [...people, { id, name: choices.find((choice) => choice && !people.some((held) => held.name === choice)) }];
}

const nameIn = (people, id) => `@${people.find((person) => person.id === id).name}`;

/** A stored comment as a draft. `memberOf` gives the member with an id, if they are known. */
export function draftOf(body, memberOf) {
  let people = [];
  const text = body.replace(MENTION, (mention, id) => {
    if (!memberOf(id)) return mention;
    people = withPerson(people, memberOf(id));
    return nameIn(people, id);
  });
  return { text, people };
}

/** Where the caret is after an edit. Selection events come too late for this, and in no fixed order. */
export function caretAfter(before, after) {
  const shorter = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shorter && before[head] === after[head]) head += 1;
  while (head + tail < shorter && before.at(-tail - 1) === after.at(-tail - 1)) tail += 1;
  return after.length - tail;
}

/** The mention that is being typed at the caret, as `{ from, to, query }`, or null. */
export function openMention({ text, people }, caret) {
  const [, query] = text.slice(0, caret).match(/(?:^|[\s(])@((?:[^@\s][^@\n]{0,29})?)$/) ?? [];
  if (query === undefined || people.some(({ name }) => query.startsWith(name))) return null;
  return { from: caret - query.length - 1, to: caret, query };
}

export function withMention(draft, { from, to }, member) {
  const people = withPerson(draft.people, member);
  const rest = draft.text.slice(to).replace(/^ /, '');
  return { ...draft, people, text: `${draft.text.slice(0, from)}${nameIn(people, member.user_id)} ${rest}` };
}
