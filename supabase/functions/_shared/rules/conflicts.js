import { overlaps } from './time.js';

export const holdsSlot = (request) => request.status !== 'void' && request.status !== 'rejected';

/** A conflict is either another request or a closure. */
export const isClosure = (conflict) => 'reason' in conflict;

export const closesSite = (closure) => !closure.gate_id && !closure.equipment_id;

/** The ids of the gate and the equipment that a request needs. */
export const resourcesOf = (request) =>
  request.gate_id ? [request.gate_id, ...request.equipment_ids] : request.equipment_ids;

/** Those of a request's resources that another request needs too, or that a closure shuts. */
export function sharedResources(request, other) {
  if (isClosure(other) && closesSite(other)) return resourcesOf(request);
  const taken = isClosure(other) ? [other.gate_id, other.equipment_id] : resourcesOf(other);
  return resourcesOf(request).filter((id) => taken.includes(id));
}

const atOnce = (one, other) => overlaps(one.starts_at, one.ends_at, other.starts_at, other.ends_at);

/** A closed site stops even a request that needs no gate and no equipment. */
export const closureHits = (closure, request) =>
  (closesSite(closure) || sharedResources(request, closure).length > 0) && atOnce(closure, request);

/**
 * What stands in the way of a request, or of a draft of one: the closures that hit it, then the others
 * that overlap it and share its gate or any of its equipment.
 */
export function conflictsOf(request, others, closures = []) {
  const clashes = (other) =>
    other.id !== request.id && holdsSlot(other) && sharedResources(request, other).length > 0 && atOnce(request, other);
  return [...closures.filter((closure) => closureHits(closure, request)), ...others.filter(clashes)];
}
