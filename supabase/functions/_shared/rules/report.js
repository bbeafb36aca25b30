import { z } from 'zod';
import { isDate } from './time.js';

export const REPORT_PAGE = 50;
export const TOP_GROUPS = 10;

const siteDate = z.string().refine(isDate, 'Choose a date.');

/** Site days, both included. */
export const rangeSchema = z
  .object({ first: siteDate, last: siteDate })
  .refine(({ first, last }) => first <= last, { path: ['last'], message: 'The last day cannot be before the first.' });

const reportOf = (view, more) => rangeSchema.safeExtend({ view: z.literal(view), project_id: z.guid(), ...more });

export const reportSchema = z.discriminatedUnion('view', [
  reportOf('summary'),
  reportOf('cranes'),
  reportOf('requests', {
    by: z.enum(['gate', 'equipment', 'company', 'user', 'type']),
    keys: z.array(z.string().max(400)).max(TOP_GROUPS),
    others: z.boolean().optional(),
    crane: z.guid().or(z.literal('')).optional(),
    skip: z.int32().nonnegative().optional(),
  }),
]);
