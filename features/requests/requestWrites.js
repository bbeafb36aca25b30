// The writes to a request that can wait in the outbox.
import { changedFields, clearsArrival, statusAfterEdit } from '#rules/request';

export const numberOf = (request) => (request.number ? `#${request.number}` : '');

/** "#142 Rooftop unit 2". */
export const nameOfRequest = (request) => `${numberOf(request)} ${request.title}`.trim();

export function creation({ id, projectId, userId, fields }) {
  return {
    kind: 'create_request',
    projectId,
    requestId: id,
    summary: `New booking: ${fields.title}`,
    args: { fields },
    patch: {
      ...fields,
      id,
      project_id: projectId,
      number: null,
      status: 'pending',
      created_by: userId,
      updated_at: null,
    },
  };
}

/** What every write to an existing request starts from. */
function writeTo(request, kind, verb) {
  const { unsent, ...base } = request;
  return {
    kind,
    projectId: request.project_id,
    requestId: request.id,
    summary: `${verb}: ${nameOfRequest(request)}`,
    base,
  };
}

/** Sends only the fields that differ from the copy that was shown. Null when there is nothing to send. */
export function edit(request, wanted) {
  const fields = changedFields(request, wanted);
  const status = statusAfterEdit(request, fields);
  if (Object.keys(fields).length === 0 && status === request.status) return null;
  return {
    ...writeTo(request, 'edit_request', 'Edit'),
    args: { fields, seen: request.updated_at, follows: request.unsent ?? [] },
    patch: {
      ...fields,
      ...(status !== request.status && { status, reject_reason: null }),
      ...(clearsArrival(request, fields) && { actual_start: null }),
    },
  };
}

export function arrival(request, at) {
  return { ...writeTo(request, 'arrive_request', 'Arrived'), args: { at }, patch: { actual_start: at } };
}

const NOT_ASKED = { cancel_asked_at: null, cancel_reason: null };

export function completion(request, actuals) {
  return {
    ...writeTo(request, 'complete_request', 'Completed'),
    args: actuals,
    patch: { ...actuals, ...NOT_ASKED, status: 'completed' },
  };
}

export function cancelAsk(request, reason, at) {
  return {
    ...writeTo(request, 'ask_to_cancel', 'Ask to cancel'),
    args: { reason },
    patch: { cancel_asked_at: at, cancel_reason: reason },
  };
}

export function cancelDrop(request) {
  return { ...writeTo(request, 'drop_cancel', 'Keep'), args: {}, patch: NOT_ASKED };
}
