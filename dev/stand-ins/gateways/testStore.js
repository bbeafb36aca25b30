// What the test store, its verifier and the tests agree on.

/** Device storage keys. The state is 'unreachable' or 'absent' (as in a release); with none the store works. */
export const STORE_STATE_KEY = 'test-store.state';
export const STORE_RECEIPTS_KEY = 'test-store.receipts';

export const TEST_PLANS = [
  { id: 'monthly', name: 'Monthly', price: '$79.00', period: 'month' },
  { id: 'yearly', name: 'Yearly', price: '$790.00', period: 'year' },
];

/** A test receipt says what it paid for, so the verifier needs no memory of the purchase. */
export function testReceipt(subscriptionId, days = 30) {
  return `test-receipt ${subscriptionId} ${new Date(Date.now() + days * 86_400_000).toISOString()}`;
}

export function readTestReceipt(receipt) {
  const [, subscription_id, paid_until] = /^test-receipt (\S+) (\S+)$/.exec(receipt) ?? [];
  return { subscription_id, paid_until };
}
