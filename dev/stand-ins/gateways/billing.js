// A store that charges nothing. dev/services/receiptVerifier.js vouches for its receipts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Refusal } from '#rules/failures';
import { ask } from '@/components/Prompts';
import { STORE_RECEIPTS_KEY, STORE_STATE_KEY, TEST_PLANS, testReceipt } from './testStore';

async function reachStore() {
  const state = await AsyncStorage.getItem(STORE_STATE_KEY);
  if (state === 'absent') throw new Refusal(409, 'no_store');
  if (state === 'unreachable') throw new Error('The test store is switched off.');
}

async function getPlans() {
  await reachStore();
  return TEST_PLANS;
}

async function restore() {
  await reachStore();
  return JSON.parse(await AsyncStorage.getItem(STORE_RECEIPTS_KEY)) ?? [];
}

async function purchase(planId) {
  const { price, period } = (await getPlans()).find((plan) => plan.id === planId);
  const text = `Gateboard for ${price} a ${period}. This store charges nothing.`;
  if (!(await ask({ title: 'Test store', text, confirm: 'Subscribe' }))) throw new Refusal(409, 'purchase_cancelled');

  const receipt = testReceipt(randomUUID(), period === 'year' ? 365 : 30);
  await AsyncStorage.setItem(STORE_RECEIPTS_KEY, JSON.stringify([...(await restore()), receipt]));
  return receipt;
}

export const billing = { getPlans, purchase, restore };
