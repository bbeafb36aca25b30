import fc from 'fast-check';
import { mentionOf } from '#rules/comment';
import { EMPTY_DRAFT, bodyOf, caretAfter, draftOf, openMention, roomIn, withMention } from './draft';

const luis = { user_id: '11111111-1111-4111-8111-111111111111', display_name: 'Luis Romero' };
const typed = (text) => ({ ...EMPTY_DRAFT, text });
const mentionAfter = (before, text) => openMention(typed(text), caretAfter(before, text));

test('an @ opens a mention at the caret, and an e-mail address does not', () => {
  expect(mentionAfter('', '@')).toEqual({ from: 0, to: 1, query: '' });
  expect(mentionAfter('@An', '@Ann').query).toBe('Ann');
  expect(mentionAfter('Ask @L first', 'Ask @Lu first')).toEqual({ from: 4, to: 7, query: 'Lu' });
  expect(mentionAfter('Ask @An first', 'Ask @Ann first').query).toBe('Ann');
  expect(mentionAfter('sam', 'sam@')).toBeNull();
  expect(mentionAfter('Meet @ ', 'Meet @ 9')).toBeNull();
});

test('a chosen person is sent by id, for as long as their name stays whole', () => {
  const draft = withMention(typed('Ask @Lu first'), { from: 4, to: 7 }, luis);
  expect(draft.text).toBe('Ask @Luis Romero first');
  expect(openMention(draft, draft.text.length)).toBeNull();
  expect(bodyOf(draft)).toBe(`Ask ${mentionOf(luis.user_id)} first`);
  expect(bodyOf({ ...draft, text: '@Luis Rom, @Luis Romeros' })).toBe('@Luis Rom, @Luis Romeros');
});

test('an emoji takes one place, and outer spaces none', () => {
  expect(roomIn(typed(` ${'😀'.repeat(2001)} `))).toBe(-1);
});

test('a comment comes back from editing as it was, even with namesakes and odd names', () => {
  const member = fc.record({
    user_id: fc.uuid(),
    display_name: fc.constantFrom('Sam', 'Sam Keller', 'J. (Jo) [*]', '$& José'),
    company: fc.constantFrom(null, 'Apex'),
  });
  const members = fc.uniqueArray(member, { selector: ({ user_id }) => user_id });
  fc.assert(
    fc.property(members, fc.constantFrom(', ', ' and ', '\n'), (people, between) => {
      const body = people.map(({ user_id }) => mentionOf(user_id)).join(between);
      const draft = draftOf(body, (id) => people.find(({ user_id }) => user_id === id));
      expect(draft.text).not.toMatch(/@\[/);
      expect(bodyOf(draft)).toBe(body);
    }),
  );
});
