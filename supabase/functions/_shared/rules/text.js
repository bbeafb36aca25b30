import { z } from 'zod';

const ADDRESS = /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;
// Postgres stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Counts as Postgres does: an emoji outside the basic plane is one character, not two. */
export const lengthOf = (text) => [...text].length;

/** Text as searches compare it: without case or accents. */
export const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const isEmail = (text) => text.length <= 254 && ADDRESS.test(text);

const boundedText = (longest, missing) =>
  z
    .string(missing)
    .trim()
    .refine((text) => lengthOf(text) <= longest, `Use ${longest.toLocaleString('en-US')} characters or fewer.`)
    .refine((text) => !UNSTORABLE.test(text), 'This holds a character that cannot be saved.');

export const requiredText = (longest, missing) => boundedText(longest, missing).refine(Boolean, missing);

export const optionalText = (longest) =>
  boundedText(longest)
    .nullish()
    .transform((text) => text || null);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isEmail, 'Enter an e-mail address, like you@company.com.');

export const companySchema = optionalText(80);
export const displayNameSchema = requiredText(80, 'Enter your name.');
