export const SCHEDULING_REFUSALS = {
  maybe_saved: 'Your earlier try may have been saved. Send this without the repeat, then use Book again.',
  too_many_closures: ({ most }) => `A project holds ${most.toLocaleString()} closures at most.`,
  series_size: ({ most }) => `A repeat holds from 1 to ${most} bookings.`,
};
