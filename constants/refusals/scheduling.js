export const SCHEDULING_REFUSALS = {
  too_many_closures: ({ most }) => `A project holds ${most.toLocaleString()} closures at most.`,
  series_size: ({ most }) => `A repeat holds from 1 to ${most} bookings.`,
};
