import { Refusal } from '#rules/failures';

/**
 * @typedef {object} Plan
 * @property {string} id The store's product.
 * @property {string} name
 * @property {string} price As the store words it, in the buyer's currency.
 * @property {'month'|'year'} period
 *
 * The app store's billing. A call rejects with a Refusal whose key is `purchase_cancelled` or `no_store`; any other
 * error counts as the store being unreachable. docs/billing.md has the whole contract.
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string) => Promise<string>} purchase Opens the store's checkout, and gives the receipt.
 * @property {() => Promise<string[]>} restore The receipts of the store account on this device.
 */

const noStore = () => Promise.reject(new Refusal(409, 'no_store'));

/** No store library stands behind this build, and each call says so. @type {Billing} */
export const billing = { getPlans: noStore, purchase: noStore, restore: noStore };
