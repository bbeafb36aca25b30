import { ON_THE_BOARD, allowedActions } from '#rules/actions';
import { closureHits } from '#rules/conflicts';
import { msOf } from '#rules/time';
import { hasArrived, isLate, isUnclosed } from '../marks';

/** The closures that still stand in a request's way. */
export function closuresOver(request, closures, now) {
  const isAhead = ON_THE_BOARD.includes(request.status) && !request.actual_start && msOf(request.ends_at) > now;
  return isAhead ? closures.filter((closure) => msOf(closure.ends_at) > now && closureHits(closure, request)) : [];
}

/**
 * Where a request stands in a person's list: 'attention' when it is theirs to act on, else 'waiting', 'coming' or 'past'.
 * `setAside` holds the versions of the rejections that they chose to leave.
 */
export function groupOf(request, person, now, { setAside = [], closures = [] } = {}) {
  const booked = request.created_by === person.user_id;
  if (request.status === 'pending') return 'waiting';
  if (request.status === 'rejected') return booked && !setAside.includes(request.updated_at) ? 'attention' : 'past';
  if (request.status !== 'approved') return 'past';
  if (request.cancel_asked_at) return 'waiting';

  const closes = allowedActions(request, person).includes('complete');
  if (isUnclosed(request, now)) return closes ? 'attention' : 'past';
  if (closes && hasArrived(request)) return 'attention';
  if (booked && closuresOver(request, closures, now).length > 0) return 'attention';
  return isLate(request, now) && (booked || closes) ? 'attention' : 'coming';
}

/** The list to show until the person chooses one. An escort or an operator does not wait on what others booked. */
export function likelyList({ waiting, coming }, person) {
  const waitsForOwn = waiting.some((request) => request.created_by === person.user_id);
  return waitsForOwn || coming.length === 0 ? 'waiting' : 'coming';
}
