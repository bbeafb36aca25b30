import { titleLines } from './titleLines';

const EIGHT_LETTERS = 58;

test.each([
  ['Rebar bundles', 3],
  ['Switchgear for level 2', 1],
  ['Fly the switchgear up', 2],
  ['Level 9 deck pour', 3],
  ['One two three four five switchgear', 3],
])('"%s" may take %i of three narrow lines', (title, lines) => {
  expect(titleLines(title, EIGHT_LETTERS, 3)).toBe(lines);
});
