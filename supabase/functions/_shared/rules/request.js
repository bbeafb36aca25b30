import { z } from 'zod';
import { spanProblem } from './span.js';
import { companySchema, optionalText, requiredText } from './text.js';
import { HOUR, msOf } from './time.js';

/**
 * @typedef {object} Request
 * @property {string} id
 * @property {string} project_id
 * @property {?number} number Null until the server has it.
 * @property {'delivery'|'crane'|'concrete'} type
 * @property {string} title
 * @property {string} starts_at
 * @property {string} ends_at
 * @property {?string} gate_id
 * @property {string[]} equipment_ids
 * @property {?string} feature_id
 * @property {?string} escort_id
 * @property {?string} company
 * @property {?string} notes
 * @property {?string} load_description
 * @property {?number} load_kg
 * @property {?string} mix_design
 * @property {?number} volume_m3
 * @property {'pending'|'approved'|'rejected'|'completed'|'void'} status
 * @property {?string} prev_status
 * @property {?string} reject_reason
 * @property {?string} assignee_id
 * @property {?string} actual_start Before the request is completed, the arrival stamp.
 * @property {?string} actual_end
 * @property {?string} cancel_asked_at
 * @property {?string} cancel_reason
 * @property {string} created_by
 * @property {?string} updated_at The version. It stays a string, because a Date drops its microseconds.
 */

export const REQUEST_TYPES = ['delivery', 'crane', 'concrete'];

/** A change to any of these sends an approved request back to pending. */
export const SLOT_FIELDS = ['starts_at', 'ends_at', 'gate_id', 'equipment_ids'];

const instant = z.iso.datetime({ offset: true });
const reference = z.guid().nullable().default(null);
const amount = (most) =>
  z
    .number('Enter a number.')
    .positive('Enter a number above zero.')
    .max(most, 'That is more than a booking can hold. Check the number.')
    .nullable()
    .default(null);

const fields = {
  type: z.enum(REQUEST_TYPES),
  title: requiredText(120, 'Say what is coming.'),
  starts_at: instant.refine(
    (start) => msOf(start) >= Date.UTC(2000, 0) && msOf(start) < Date.UTC(2100, 0),
    'Choose a date from 2000 to 2099.',
  ),
  ends_at: instant,
  gate_id: reference,
  equipment_ids: z.array(z.guid()).max(20, 'Choose 20 pieces of equipment or fewer.').default([]),
  feature_id: reference,
  escort_id: reference,
  company: companySchema,
  notes: optionalText(2000),
  load_description: optionalText(200),
  load_kg: amount(5_000_000),
  mix_design: optionalText(200),
  volume_m3: amount(50_000),
};

export const REQUEST_FIELDS = Object.keys(fields);

const withoutOtherTypes = (request) => ({
  ...request,
  ...(request?.type !== 'crane' && { load_description: null, load_kg: null }),
  ...(request?.type !== 'concrete' && { mix_design: null, volume_m3: null }),
});

export const requestSchema = z.preprocess(
  withoutOtherTypes,
  z.object(fields).superRefine((request, context) => {
    const message = spanProblem(request.starts_at, request.ends_at);
    if (message) context.addIssue({ code: 'custom', path: ['ends_at'], message });
  }),
);

function comparable(field, value) {
  if (field === 'equipment_ids') return [...value].sort().join();
  return field === 'starts_at' || field === 'ends_at' ? msOf(value) : (value ?? null);
}

/** Those of the given fields that differ from the request's own. */
export function changedFields(request, wanted) {
  return Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => comparable(field, value) !== comparable(field, request[field])),
  );
}

export function statusAfterEdit(request, wanted) {
  const changes = changedFields(request, wanted);
  const movesApproved = request.status === 'approved' && SLOT_FIELDS.some((field) => field in changes);
  return movesApproved || request.status === 'rejected' ? 'pending' : request.status;
}

const SAME_VISIT_MS = 4 * HOUR;

/** Whether these changes move a request so far from its arrival stamp that it is another visit. */
export const clearsArrival = (request, changes) =>
  Math.abs(msOf(changes.starts_at) - msOf(request.actual_start)) > SAME_VISIT_MS;

/** The earlier value of each field that has changed since. `earlier` may hold only some of the fields. */
export function formerValues(earlier, request) {
  const known = REQUEST_FIELDS.filter((field) => field in earlier).map((field) => [field, earlier[field]]);
  return changedFields(request, Object.fromEntries(known));
}
