export const SCHEDULING_REFUSALS = {
  too_many_closures: ({ most }) => `A project holds ${most.toLocaleString()} closures at most.`,
  series_size: ({ most }) => `A repeat holds from 1 to ${most} bookings.`,
  series_changed: 'A booking in this repeat was changed meanwhile. Look at the list again first.',
};
