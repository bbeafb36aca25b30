import { z } from 'zod';
import { optionalText, requiredText } from './text.js';

const LONGEST_REASON = 500;

export const rejectReasonSchema = requiredText(LONGEST_REASON, 'Give a reason, so that they know what to change.');
export const voidReasonSchema = optionalText(LONGEST_REASON);

const about = z.object({ request_id: z.guid(), seen: z.iso.datetime({ offset: true }) });

export const decisionSchema = z.discriminatedUnion('action', [
  about.extend({ action: z.enum(['approve', 'restore']), confirmed: z.array(z.guid()).max(5000).default([]) }),
  about.extend({ action: z.literal('reject'), reason: rejectReasonSchema }),
  about.extend({ action: z.literal('void'), reason: voidReasonSchema }),
  about.extend({ action: z.literal('assign'), assignee_id: z.guid().nullable() }),
]);
