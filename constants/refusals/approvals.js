export const APPROVALS_REFUSALS = {
  already_arrived: 'Someone had already marked this booking as arrived, so their time stands.',
  not_arrived: 'This booking has no arrival time to correct.',
  cancel_already_asked: 'The admins were already asked to cancel this booking.',
  cancel_not_asked: 'The ask to cancel was already answered or taken back.',
  slot_taken: 'That time was just taken. Choose another.',
  still_syncing: 'Your earlier changes to this booking are still waiting to sync. Try again once they are sent.',
};
