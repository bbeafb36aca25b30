import { checkReceipt } from '../_shared/receipts.js';

async function recheck(api, { id, owner_id, receipt, paid_until }) {
  try {
    const status = await checkReceipt(api, owner_id, receipt);
    if (status !== 'active') await api.rpc('end_subscription', { subscription_id: id, paid_until });
  } catch (error) {
    console.error('A subscription could not be checked, and stays as it is until its next turn.', error);
  }
}

/** Warns of trials that are ending, marks those that have ended, and checks subscriptions again at their end. */
export async function reviewPlans(api) {
  await api.rpc('review_plans');
  const due = await api.rpc('claim_due_subscriptions');
  await Promise.all(due.map((subscription) => recheck(api, subscription)));
}
