import { allowedActions } from '#rules/actions';
import { isLate, isUnclosed } from '../marks';

/**
 * Where a request stands in a person's list: 'attention' when it is theirs to act on, else 'waiting', 'coming' or 'past'.
 * `setAside` holds the versions of the rejections that they chose to leave.
 */
export function groupOf(request, person, now, setAside = []) {
  const booked = request.created_by === person.user_id;
  if (request.status === 'pending') return 'waiting';
  if (request.status === 'rejected') return booked && !setAside.includes(request.updated_at) ? 'attention' : 'past';
  if (request.status !== 'approved') return 'past';
  if (request.cancel_asked_at) return 'waiting';

  const closes = allowedActions(request, person).includes('complete');
  if (isUnclosed(request, now)) return closes ? 'attention' : 'past';
  return isLate(request, now) && (booked || closes) ? 'attention' : 'coming';
}
