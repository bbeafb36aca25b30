export const USUAL_REASONS = {
  reject: ['Gate is busy', 'Equipment is taken', 'No laydown space', 'Outside work hours', 'Needs more detail'],
  void: ['No-show', 'Supplier cancelled', 'Weather', 'Booked twice'],
  ask_cancel: ['No longer needed', 'Supplier cancelled', 'Weather', 'Booked twice'],
};

/** Adds a reason to what is typed as a sentence of its own, or takes it out again. The rest is kept. */
export function toggleReason(typed, reason) {
  const at = typed.indexOf(reason);
  if (at >= 0) return (typed.slice(0, at) + typed.slice(at + reason.length).replace(/^\.?\s*/, '')).trim();
  const before = typed.trim().replace(/[^.!?]$/u, '$&.');
  return `${before} ${reason}.`.trim();
}
