import fc from 'fast-check';
import { piecesOf } from './commentText';

const tappable = (text) => piecesOf(text).flatMap(({ href, number }) => href ?? number ?? []);

test.each([
  ['Plan (https://example.com/a?b=1#2).', ['https://example.com/a?b=1#2']],
  ['WWW.example.com, then HTTP://example.org/x_(y)', ['https://WWW.example.com', 'http://example.org/x_(y)']],
  ['https://example.com/\u202egpj.exe', ['https://example.com/']],
  ['Call (212) 555-0100 or 1-212-555-0101.', ['tel:2125550100', 'tel:12125550101']],
  ['+44 (0)20 7946 0000, or 07700 900123', ['tel:+442079460000', 'tel:07700900123']],
  ['After #142, before (#7)', ['142', '7']],
  ['javascript:alert(1) data:text/html,x file:///etc http://', []],
  ['2027-01-07, 800-1000 lb, 03 30 00, PO#4471, #0, #12ab, ticket 123456789012345', []],
])('in %s, what can be tapped is %j', (text, expected) => {
  expect(tappable(text)).toEqual(expected);
});

test('the pieces are always the whole text, and lead only to the web or a phone', () => {
  const part = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom('https://a', 'www.b', 'javascript:', '#1', '+1', '212 555 0100', '(', ')', '.', '\n', '@['),
    fc.uuid().map((id) => `@[${id}]`),
  );
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const pieces = piecesOf(parts.join(''));
      expect(pieces.map(({ text }) => text).join('')).toBe(parts.join(''));
      for (const { href } of pieces) if (href) expect(href).toMatch(/^(https?:\/\/\S+|tel:\+?\d+)$/);
    }),
  );
});
