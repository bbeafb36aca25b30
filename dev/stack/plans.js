// Moves an account through time, which no user can.
import { sql } from './database.js';

/** Leaves the owner's trial with so many hours to run. With none it has just ended. */
export function setTrialHours(owner, hours) {
  // A scheduled run may have marked an ended trial meanwhile.
  return sql(
    `update public.accounts
     set trial_ends_at = now() + $2 * interval '1 hour',
       plan = case when plan = 'expired' and $2 > 0 then 'trial' else plan end
     where owner_id = $1`,
    [owner.id, hours],
  );
}

export const endTrial = (owner) => setTrialHours(owner, 0);

/** Brings the owner's subscription to the end of the time that was paid for. */
export function reachRenewal(owner) {
  return sql(
    `with account as (update public.accounts set paid_until = now() where owner_id = $1 returning id)
     update private.subscriptions set paid_until = now(), check_at = now() from account where account_id = account.id`,
    [owner.id],
  );
}
