import fc from 'fast-check';
import { formatJoinCode, joinPath, readJoinCode } from './joinCode';

test('a code is read back as it is shown, typed or linked', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{10}$/), (code) => {
      const forms = [
        formatJoinCode(code),
        ` ${code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l')} `,
        `Join us: https://gateboard.test/${joinPath(code)}?from=poster`,
      ];
      expect(forms.map(readJoinCode)).toEqual([code, code, code]);
    }),
  );
});

test.each(['', '7KQ2M', '7KQ2M-X94TD-1', '7KQ2M-X94T!'])('%p is no code', (text) => {
  expect(readJoinCode(text)).toBeNull();
});
