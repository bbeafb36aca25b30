import fc from 'fast-check';
import { isEmail } from '#rules/text';
import { readAddresses } from './readAddresses';

const [SAM, DANA] = ['sam@apex.test', 'dana@harbor.test'];

test.each([
  ['commas', 'Sam@Apex.test, dana@harbor.test,'],
  ['spaces', 'sam@apex.test dana@harbor.test'],
  ['lines and repeats', 'sam@apex.test\r\n\r\ndana@harbor.test\nSAM@apex.test'],
  ['quoted names', '"Keller, Sam; PE" <sam@apex.test>, "Ortiz, Dana" <dana@harbor.test>'],
  ['surnames first', 'Keller, Sam <sam@apex.test>; Ortiz, Dana (Harbor) <dana@harbor.test>'],
  ['rows of a sheet', 'Keller, Sam\tsam@apex.test\tApex, Inc.\nDana Ortiz\tdana@harbor.test\t'],
  ['a forwarded header', "Sam [mailto:sam@apex.test]; 'dana@harbor.test'"],
  ['invisible marks', '\u202asam@apex.test\u202c,\u00a0dana@harbor.test.'],
])('reads addresses with %s', (_, text) => {
  expect(readAddresses(text)).toEqual({ addresses: [SAM, DANA], mistakes: [] });
});

test('names what is not an address, and guesses at none', () => {
  expect(readAddresses(`${SAM}, bob, pat@apex; jo marsh@apex.test\nRay Dalton\t\tLiftwell\n${DANA}`)).toEqual({
    addresses: [SAM, DANA],
    mistakes: ['bob', 'pat@apex', 'jo marsh@apex.test', 'Ray Dalton Liftwell'],
  });
});

test('finds every address, however each is written and parted from the next', () => {
  const address = fc.stringMatching(/^[a-z][a-z0-9_+'-]{0,8}(\.[a-z]{1,5})?@[a-z]{1,8}\.test$/);
  const style = fc.constantFrom(
    (email) => email,
    (email) => email.toUpperCase(),
    (email) => `<${email}>`,
    (email) => `Renée O'Neil <${email}>`,
    (email) => `"O'Neil, Renée" <${email}>`,
    (email) => `oops@, ${email}`,
  );
  const entries = fc.array(fc.tuple(address, style, fc.constantFrom(',', ', ', ';', '; ', '\n', '\r\n', '\t')));
  fc.assert(
    fc.property(entries, (list) => {
      const text = list.map(([email, write, separator]) => write(email) + separator).join('');
      expect(readAddresses(text).addresses).toEqual([...new Set(list.map(([email]) => email))]);
    }),
  );
});

test('gives only addresses that the text holds, whatever it is', () => {
  const pieces = fc.array(fc.constantFrom(...'<>()[]",;@. \t\n', 'sam', SAM), { size: 'medium' });
  fc.assert(
    fc.property(pieces, (parts) => {
      const text = parts.join('');
      expect(readAddresses(text).addresses.filter((found) => !isEmail(found) || !text.includes(found))).toEqual([]);
    }),
  );
});
