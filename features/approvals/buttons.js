/** A button for each action. One that `canWait` goes through the outbox; the others need a connection. */
export const BUTTONS = {
  reject: { label: 'Reject', look: 'soft' },
  approve: { label: 'Approve', icon: 'checkmark' },
  arrive: { label: 'Arrived', icon: 'flag-outline', look: 'tint', canWait: true },
  complete: { label: 'Complete', icon: 'checkmark-done', canWait: true },
  restore: { label: 'Restore', icon: 'arrow-undo' },
  edit: { label: 'Edit', look: 'soft', canWait: true },
  assign: { label: 'Assign', look: 'soft' },
  void: { label: 'Void', look: 'soft' },
  ask_cancel: { label: 'Ask to cancel', look: 'soft', canWait: true },
  drop_cancel: { label: 'Keep it', look: 'soft', canWait: true },
  correct: { label: 'Correct times', icon: 'stopwatch-outline', look: 'soft' },
};

/** The allowed actions in the rows of a request's detail, with what is most likely next on top. */
export function rowsOf(request, allowed) {
  const asked = Boolean(request.cancel_asked_at);
  return [
    ['drop_cancel', asked && 'void'],
    ['reject', 'approve', 'arrive', 'complete', 'restore'],
    ['edit', 'assign', !asked && 'void', 'ask_cancel'],
    ['correct'],
  ]
    .map((row) => row.filter((action) => allowed.includes(action)))
    .filter((row) => row.length > 0);
}
