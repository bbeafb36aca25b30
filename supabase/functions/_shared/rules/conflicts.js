import { overlaps } from './time.js';

export const holdsSlot = (request) => request.status !== 'void' && request.status !== 'rejected';

/** The ids of the gate and the equipment that a request needs. */
export const resourcesOf = (request) =>
  request.gate_id ? [request.gate_id, ...request.equipment_ids] : request.equipment_ids;

export function sharedResources(request, other) {
  const taken = resourcesOf(other);
  return resourcesOf(request).filter((id) => taken.includes(id));
}

/** The others that overlap a request, or a draft of one, and share its gate or any of its equipment. */
export function conflictsOf(request, others) {
  return others.filter(
    (other) =>
      other.id !== request.id &&
      holdsSlot(other) &&
      sharedResources(request, other).length > 0 &&
      overlaps(request.starts_at, request.ends_at, other.starts_at, other.ends_at),
  );
}
