import { z } from 'zod';
import { optionalText, requiredText } from './text.js';

const LONGEST_REASON = 500;
const MOST_AT_ONCE = 5000;

export const rejectReasonSchema = requiredText(LONGEST_REASON, 'Give a reason, so that they know what to change.');
export const voidReasonSchema = optionalText(LONGEST_REASON);

const version = z.iso.datetime({ offset: true });
const ids = z.array(z.guid()).max(MOST_AT_ONCE).default([]);
const about = z.object({ request_id: z.guid(), seen: version });

export const decisionSchema = z.discriminatedUnion('action', [
  about.extend({ action: z.enum(['approve', 'restore']), confirmed: ids }),
  about.extend({ action: z.literal('reject'), reason: rejectReasonSchema }),
  about.extend({ action: z.literal('void'), reason: voidReasonSchema }),
  about.extend({ action: z.literal('assign'), assignee_id: z.guid().nullable() }),
  about.extend({
    action: z.literal('save_and_approve'),
    operation_id: z.guid(),
    project_id: z.guid(),
    fields: z.looseObject({}),
    seen: version.nullable().default(null),
    follows: ids,
    confirmed: ids,
  }),
  z.object({ action: z.literal('approve_clear'), project_id: z.guid(), requests: z.array(about).max(MOST_AT_ONCE) }),
]);
