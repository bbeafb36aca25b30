export const BILLING_REFUSALS = {
  no_store: 'This build of Gateboard is not connected to an app store, so a plan cannot be bought in it.',
  store_unreachable: 'The store cannot be reached. Your plan has not changed.',
  purchase_cancelled: 'The purchase was cancelled. Your plan has not changed.',
  nothing_to_restore: 'The store knows of no Gateboard subscription for the store account on this device.',
  no_verifier: 'This Gateboard service is not set up to confirm purchases. Ask whoever runs it for a plan.',
  receipt_invalid: 'The store does not recognise this purchase. Your plan has not changed.',
  receipt_ended: 'That subscription has ended. Upgrade to start a new one.',
  receipt_taken: 'That subscription belongs to another Gateboard account. Sign in with the address that bought it.',
  owner_only: 'Only the owner of this project can do that.',
  delete_unanswered:
    'No answer came, so the project may not be deleted. Check your signal, and try again if it is still listed.',
  owns_projects: 'Hand over or delete each project that you own first.',
  receiver_not_admin: 'A project can go only to another of its admins.',
  receiver_expired:
    'Their plan has ended, so the site would turn read-only. Ask them to upgrade, or choose another admin.',
  receiver_full: 'Their free trial already has its 2 projects. Ask them to upgrade, or choose another admin.',
};
