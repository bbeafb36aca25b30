import { z } from 'zod';
import { ROLES } from './project.js';
import { companySchema, displayNameSchema, optionalText, requiredText } from './text.js';

export const ADDRESSES_AT_ONCE = 2000;
export const ANSWERS_AT_ONCE = 500;
const MOST_OPERATED = 50;

export const placeSchema = z.object({ role: z.enum(ROLES), company: companySchema });

export const memberSchema = placeSchema.extend({
  operator_of: z.array(z.guid()).max(MOST_OPERATED, `Choose ${MOST_OPERATED} or fewer.`),
});

export const askingSchema = z.object({
  display_name: displayNameSchema,
  company: requiredText(80, 'Say which company you are with.'),
});

export const profileSchema = z.object({
  display_name: displayNameSchema,
  phone: optionalText(40).refine(
    (phone) => !phone || (/^\+?[\d\s()./-]+((x|ext\.?)\s?\d+)?$/i.test(phone) && /(\d\D*){3}/.test(phone)),
    'Enter a phone number, like (212) 555-0142.',
  ),
});
