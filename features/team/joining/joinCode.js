import { z } from 'zod';

const CODE = /^[0-9A-HJKMNP-TV-Z]{10}$/;

/** The code in what was typed or pasted, a whole link included; or null. Letters that look like digits count as them. */
export function readJoinCode(text) {
  const code = (/join\/([\w-]+)/i.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[\s\-–—]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(code) ? code : null;
}

export const formatJoinCode = (code) => `${code.slice(0, 5)}-${code.slice(5)}`;

export const joinPath = (code) => `join/${formatJoinCode(code)}`;

export const typedCodeSchema = z.object({
  code: z.string().transform(readJoinCode).refine(Boolean, 'A code has 10 letters and digits, like 7KQ2M-X94TD.'),
});
